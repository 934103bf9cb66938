import { getLayerStep, listLayerSteps } from '../checklist/layerSteps';
import { getLayerCounts, isTargetReached } from '../pulls/counts';
import { sortPullsNewestFirst } from '../pulls/pulls';
import type { Layer, LayerStepKind, Project } from '../schema';
import { findById } from '../utils/records';

export type NextStep =
  { kind: LayerStepKind; layer: Layer } | { kind: 'complete' | 'logPulls'; layer?: undefined };

export interface ShortPass {
  layer: Layer;
  goodCount: number;
}

export function isPassDone(project: Project, layer: Layer): boolean {
  return getLayerStep(project, layer, 'pass').isDone;
}

export function countPassesDone(project: Project): number {
  return project.layers.filter((layer) => isPassDone(project, layer)).length;
}

export function getLastPulledLayer(project: Project): Layer | undefined {
  const lastPull = sortPullsNewestFirst(project.pulls).find((pull) => pull.layerId !== undefined);
  return findById(project.layers, lastPull?.layerId);
}

/**
 * Returns the layer last pulled until its pass is done, then the next layer whose pass is not.
 * When every later pass is done, returns the last layer.
 */
export function getCurrentLayer(project: Project): Layer | undefined {
  const lastPulledLayer = getLastPulledLayer(project);
  const candidates = lastPulledLayer
    ? project.layers.slice(project.layers.indexOf(lastPulledLayer))
    : project.layers;
  return candidates.find((layer) => !isPassDone(project, layer)) ?? project.layers.at(-1);
}

export function getNextStep(project: Project): NextStep {
  if (isTargetReached(project)) return { kind: 'complete' };

  const layer = getCurrentLayer(project);
  if (!layer) return { kind: 'logPulls' };
  if (isPassDone(project, layer)) return { kind: 'complete' };
  if (getLayerCounts(project, layer.id).good > 0) return { kind: 'pass', layer };

  // Steps that the user skipped are not suggested again.
  const steps = listLayerSteps(project, layer);
  const nextStep = steps[steps.findLastIndex((step) => step.isDone) + 1];
  return { kind: nextStep?.kind ?? 'pass', layer };
}

/** Lists the earlier passes that have good sheets logged, but fewer than the target. */
export function listShortPasses(project: Project): ShortPass[] {
  return project.layers
    .slice(0, -1)
    .map((layer) => ({ layer, goodCount: getLayerCounts(project, layer.id).good }))
    .filter(({ goodCount }) => goodCount > 0 && goodCount < project.targetEdition);
}
