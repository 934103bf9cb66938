import {
  getLayerCounts,
  listLayerSteps,
  setLayerStepDone,
  type Layer,
  type LayerStepKind,
  type Project,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../lib/formatText';
import { getLayerLabel } from '../../lib/labels';
import type { SaveProjectChange } from '../../lib/saveChange';
import { layout } from '../../theme';
import { AppText, CheckRow, RowGroup, Swatch } from '../ui';

interface LayerStepsProps {
  project: Project;
  layer: Layer;
  onChange: SaveProjectChange;
}

export function LayerSteps({ project, layer, onChange }: LayerStepsProps): ReactNode {
  const label = getLayerLabel(project, layer);
  const { proof, good } = getLayerCounts(project, layer.id);
  const details: Partial<Record<LayerStepKind, string>> = {
    proof: proof > 0 ? `${formatCount(proof, 'proof')} logged` : undefined,
    pass: good > 0 ? `${good} of ${project.targetEdition} logged` : undefined,
  };

  return (
    <View role="group" aria-label={label} style={layout.stack}>
      <View style={layout.tightRow}>
        <Swatch ink={layer} size="small" />
        <AppText role="heading" variant="section" style={layout.fill}>
          {label}
        </AppText>
      </View>
      <RowGroup>
        {listLayerSteps(project, layer).map((step) => (
          <CheckRow
            key={step.kind}
            label={step.label}
            detail={details[step.kind]}
            accessibilityHint={layer.name}
            isChecked={step.isDone}
            isReadOnly={step.isDoneByPulls}
            onChange={(isDone) =>
              onChange((current, context) => setLayerStepDone(current, layer.id, step.kind, isDone, context))
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}
