import { startDrying, type Layer } from '@print-studio/journal';
import { useState, type ReactNode } from 'react';
import type { SaveProjectChange } from '../../lib/saveChange';
import { LayerChips } from '../layers';
import { DurationSheet } from './DurationSheet';

interface StartDryingSheetProps {
  layers: Layer[];
  initialLayerId: string | undefined;
  initialMinutes: number;
  onChange: SaveProjectChange;
  onClose: () => void;
}

export function StartDryingSheet({
  layers,
  initialLayerId,
  onChange,
  ...sheetProps
}: StartDryingSheetProps): ReactNode {
  const [layerId, setLayerId] = useState(initialLayerId);
  return (
    <DurationSheet
      {...sheetProps}
      title="Start drying"
      onSave={(minutes) =>
        onChange((project, context) => startDrying(project, { layerId, minutes }, context))
      }
    >
      <LayerChips layers={layers} selectedLayerId={layerId} onSelect={setLayerId} />
    </DurationSheet>
  );
}
