import type { ChangeContext } from '../change';
import { syncChecklist } from '../checklist/storedItems';
import type { Layer, Project } from '../schema';
import { findById, removeById, updateById } from '../utils/records';

export type LayerInput = Omit<Layer, 'id' | 'projectId' | 'order'>;

/** Stores `layers` in the given sequence, renumbers `order` and rebuilds the checklist. */
function setLayers(project: Project, layers: Omit<Layer, 'order'>[], { createId }: ChangeContext): Project {
  return syncChecklist({ ...project, layers: layers.map((layer, order) => ({ ...layer, order })) }, createId);
}

function getLayer(project: Project, layerId: string): Layer {
  const layer = findById(project.layers, layerId);
  if (!layer) throw new Error(`No layer with layerId=${layerId} in projectId=${project.id}`);
  return layer;
}

export function assertLayerExists(project: Project, layerId: string | undefined): void {
  if (layerId !== undefined) getLayer(project, layerId);
}

/** Returns the 1-based position that users see. */
export function getLayerNumber(project: Pick<Project, 'layers'>, layerId: string): number {
  return project.layers.findIndex((layer) => layer.id === layerId) + 1;
}

export function addLayer(project: Project, input: LayerInput, context: ChangeContext): Project {
  return setLayers(
    project,
    [...project.layers, { id: context.createId(), projectId: project.id, ...input }],
    context,
  );
}

export function editLayer(
  project: Project,
  layerId: string,
  changes: Partial<LayerInput>,
  context: ChangeContext,
): Project {
  return setLayers(
    project,
    updateById(project.layers, layerId, (layer) => ({ ...layer, ...changes })),
    context,
  );
}

export function moveLayer(
  project: Project,
  layerId: string,
  toIndex: number,
  context: ChangeContext,
): Project {
  const layers = removeById(project.layers, layerId);
  layers.splice(toIndex, 0, getLayer(project, layerId));
  return setLayers(project, layers, context);
}

/** Copies the ink and set-up notes under a new id, and clears both flags. */
export function copyLayer(layer: Layer, projectId: string, { createId }: ChangeContext): Layer {
  return { ...layer, id: createId(), projectId, masterReady: false, registrationOk: false };
}

/** Inserts the copy directly after the original. */
export function duplicateLayer(project: Project, layerId: string, context: ChangeContext): Project {
  const original = getLayer(project, layerId);
  const duplicate = { ...copyLayer(original, project.id, context), name: `${original.name} copy` };
  const layers = project.layers.flatMap((layer) => (layer === original ? [layer, duplicate] : layer));
  return setLayers(project, layers, context);
}

/** Deletes the layer's pulls too: without a layer they would count as printed. */
export function deleteLayer(project: Project, layerId: string, context: ChangeContext): Project {
  const unlinkedProject: Project = {
    ...project,
    pulls: project.pulls.filter((pull) => pull.layerId !== layerId),
    checklist: project.checklist.filter((item) => item.layerId !== layerId),
    dryingWindows: project.dryingWindows.map((dryingWindow) =>
      dryingWindow.layerId === layerId ? { ...dryingWindow, layerId: undefined } : dryingWindow,
    ),
  };
  return setLayers(unlinkedProject, removeById(project.layers, layerId), context);
}
