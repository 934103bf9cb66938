import {
  LAYER_STEP_KINDS,
  type ChecklistItem,
  type Layer,
  type LayerStepKind,
  type Project,
} from '../schema';

export const LAYER_STEP_LABELS: Record<LayerStepKind, string> = {
  master: 'Master ready',
  registration: 'Registration test',
  proof: 'Proof',
  pass: 'Pull pass',
};

/** The steps whose state is a flag of the layer. Their stored items only mirror that flag. */
export const LAYER_FLAG_BY_STEP: Partial<Record<LayerStepKind, 'masterReady' | 'registrationOk'>> = {
  master: 'masterReady',
  registration: 'registrationOk',
};

function findLayerItem(project: Project, layerId: string, kind: LayerStepKind): ChecklistItem | undefined {
  return project.checklist.find((item) => item.layerId === layerId && item.kind === kind);
}

export function isStepTicked(project: Project, layer: Layer, kind: LayerStepKind): boolean {
  const flag = LAYER_FLAG_BY_STEP[kind];
  return flag ? layer[flag] : (findLayerItem(project, layer.id, kind)?.done ?? false);
}

export function listCustomSteps(project: Project): ChecklistItem[] {
  return project.checklist.filter((item) => item.kind === 'custom' || item.layerId === undefined);
}

/** Rebuilds the stored checklist: four items for each layer, in layer order, then the custom steps. */
export function syncChecklist(project: Project, createId: () => string): Project {
  const layerItems = project.layers.flatMap((layer) =>
    LAYER_STEP_KINDS.map((kind) => ({
      id: findLayerItem(project, layer.id, kind)?.id ?? createId(),
      projectId: project.id,
      layerId: layer.id,
      label: LAYER_STEP_LABELS[kind],
      kind,
      done: isStepTicked(project, layer, kind),
    })),
  );
  const checklist = [...layerItems, ...listCustomSteps(project)].map((item, order) => ({ ...item, order }));
  return { ...project, checklist };
}
