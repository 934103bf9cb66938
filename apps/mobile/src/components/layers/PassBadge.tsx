import { getLayerCounts, isPassDone, type Layer, type Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { joinDetails } from '../../lib/formatText';
import { Badge } from '../ui';

interface PassBadgeProps {
  project: Project;
  layer: Layer;
}

export function PassBadge({ project, layer }: PassBadgeProps): ReactNode {
  const { good } = getLayerCounts(project, layer.id);
  if (isPassDone(project, layer))
    return <Badge tone="done" label={joinDetails('Pass done', good > 0 && String(good))} />;
  return <Badge tone={good > 0 ? 'primary' : 'neutral'} label={`${good} of ${project.targetEdition}`} />;
}
