import {
  addLayer,
  addPull,
  createEmptyJournal,
  EMPTY_FILTER,
  toInstant,
  type Journal,
  type Project,
} from '@print-studio/journal';

export const TODAY = '2027-03-10';
export const NOW = Date.parse('2027-03-10T14:05:00Z');
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

let idCount = 0;

export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildContext(now = NOW) {
  return { now, createId };
}

export const context = buildContext();

export function buildLayerInput(name: string, overrides = {}) {
  return { name, colorHex: '#22304E', masterReady: false, registrationOk: false, ...overrides };
}

/** `layerIndex` is `undefined` for a pull without a layer. */
export function addPullOnLayer(
  project: Project,
  layerIndex: number | undefined,
  kind,
  count: number,
  at?: string,
) {
  const layerId = layerIndex === undefined ? undefined : project.layers[layerIndex].id;
  return addPull(project, { layerId, kind, count, note: '', at }, context);
}

interface ProjectOptions extends Partial<Project> {
  /** Layers are named "Layer 1", "Layer 2" and so on. */
  layerCount?: number;
  goodPerPass?: number[];
  misprintsPerPass?: number[];
}

export function buildProject({
  goodPerPass = [],
  misprintsPerPass = [],
  layerCount = goodPerPass.length,
  ...overrides
}: ProjectOptions = {}): Project {
  let project: Project = {
    id: overrides.id ?? createId(),
    title: 'Harbour poster',
    format: 'poster',
    method: 'screen',
    targetEdition: 10,
    status: 'planned',
    tagIds: [],
    repeatWorthy: false,
    notes: '',
    createdAt: toInstant(NOW),
    updatedAt: toInstant(NOW),
    layers: [],
    pulls: [],
    dryingWindows: [],
    checklist: [],
  };
  for (let index = 0; index < layerCount; index += 1) {
    project = addLayer(project, buildLayerInput(`Layer ${index + 1}`), context);
    if (misprintsPerPass[index])
      project = addPullOnLayer(project, index, 'misprint', misprintsPerPass[index]);
    if (goodPerPass[index]) project = addPullOnLayer(project, index, 'good', goodPerPass[index]);
  }
  return { ...project, ...overrides };
}

export function buildRecipe(overrides = {}) {
  const components = [
    { name: 'Transparent base', parts: 14 },
    { name: 'Phthalo blue', parts: 6 },
  ];
  return {
    id: createId(),
    name: 'Harbour teal',
    colorHex: '#2E8C8C',
    components,
    notes: '',
    createdAt: toInstant(NOW),
    ...overrides,
  };
}

export function buildProjectUsingRecipe(recipe, overrides = {}) {
  return addLayer(
    buildProject(overrides),
    buildLayerInput('Water', { inkMixId: recipe.id, colorHex: recipe.colorHex }),
    context,
  );
}

export function buildTag(name: string) {
  return { id: createId(), name };
}

export function buildCollection(name: string, criteria = {}) {
  return { id: createId(), name, filter: { ...EMPTY_FILTER, ...criteria } };
}

export function buildJournal({ settings = {}, ...overrides } = {}): Journal {
  const journal = createEmptyJournal();
  return { ...journal, ...overrides, settings: { ...journal.settings, ...settings } };
}
