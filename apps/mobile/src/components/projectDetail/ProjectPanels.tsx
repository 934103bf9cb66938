import { toLocalDate, type InkMix, type Project } from '@print-studio/journal';
import { useState, type ReactNode } from 'react';
import type { SaveProjectChange } from '../../lib/saveChange';
import { ChecklistPanel } from '../checklist';
import { DryingPanel } from '../drying';
import { LayersPanel } from '../layers';
import { PullsPanel } from '../pulls';
import { SegmentedControl } from '../ui';

interface ProjectPanelsProps {
  project: Project;
  recipes: readonly InkMix[];
  reprintCount: number;
  defaultDryingMinutes: number;
  now: number;
  onChange: SaveProjectChange;
}

const PANELS = ['layers', 'pulls', 'checklist', 'drying'] as const;
const PANEL_LABELS = { layers: 'Layers', pulls: 'Pulls', checklist: 'Checklist', drying: 'Drying' };

export function ProjectPanels({
  recipes,
  reprintCount,
  defaultDryingMinutes,
  now,
  ...panelProps
}: ProjectPanelsProps): ReactNode {
  const [panel, setPanel] = useState<(typeof PANELS)[number]>('layers');
  return (
    <>
      <SegmentedControl
        label="Project sections"
        options={PANELS}
        labels={PANEL_LABELS}
        value={panel}
        onChange={setPanel}
      />
      {panel === 'layers' && <LayersPanel {...panelProps} recipes={recipes} />}
      {panel === 'pulls' && (
        <PullsPanel {...panelProps} reprintCount={reprintCount} today={toLocalDate(now)} />
      )}
      {panel === 'checklist' && <ChecklistPanel {...panelProps} />}
      {panel === 'drying' && <DryingPanel {...panelProps} now={now} defaultMinutes={defaultDryingMinutes} />}
    </>
  );
}
