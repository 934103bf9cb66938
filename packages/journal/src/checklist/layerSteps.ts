import type { ChangeContext } from '../change';
import { getLayerCounts } from '../pulls/counts';
import { LAYER_STEP_KINDS, type Layer, type LayerStepKind, type Project } from '../schema';
import { updateById } from '../utils/records';
import { isStepTicked, LAYER_FLAG_BY_STEP, LAYER_STEP_LABELS, syncChecklist } from './storedItems';

export interface LayerStep {
  kind: LayerStepKind;
  label: string;
  isDone: boolean;
  /** True when the logged pulls complete the step, so that unticking it has no effect. */
  isDoneByPulls: boolean;
}

export function getLayerStep(project: Project, layer: Layer, kind: LayerStepKind): LayerStep {
  const counts = getLayerCounts(project, layer.id);
  const isDoneByPulls =
    (kind === 'proof' && counts.proof > 0) || (kind === 'pass' && counts.good >= project.targetEdition);
  return {
    kind,
    label: LAYER_STEP_LABELS[kind],
    isDone: isDoneByPulls || isStepTicked(project, layer, kind),
    isDoneByPulls,
  };
}

export function listLayerSteps(project: Project, layer: Layer): LayerStep[] {
  return LAYER_STEP_KINDS.map((kind) => getLayerStep(project, layer, kind));
}

export function setLayerStepDone(
  project: Project,
  layerId: string,
  kind: LayerStepKind,
  done: boolean,
  { createId }: ChangeContext,
): Project {
  const flag = LAYER_FLAG_BY_STEP[kind];
  if (flag) {
    const layers = updateById(project.layers, layerId, (layer) => ({ ...layer, [flag]: done }));
    return syncChecklist({ ...project, layers }, createId);
  }
  // An imported layer may have no stored items yet, so they are created before one is ticked.
  const checklist = syncChecklist(project, createId).checklist.map((item) =>
    item.layerId === layerId && item.kind === kind ? { ...item, done } : item,
  );
  return { ...project, checklist };
}
