import type { Journal, Project } from '../schema';
import { getNameKey } from '../text/normalize';
import { toEpochMs } from '../time/dates';
import { CHILD_NOUNS, getRecordLabel } from './describeIssue';

const RECORD_LISTS = ['projects', 'inkMixes', 'tags', 'collections'] as const;
const CHILD_LISTS = ['layers', 'pulls', 'dryingWindows', 'checklist'] as const;

type SeenChildIds = Record<(typeof CHILD_LISTS)[number], Set<string>>;
type KnownIds = Record<'projects' | 'inkMixes' | 'tags', ReadonlySet<string>>;

function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

function findDuplicateIndex(keys: readonly string[]): number {
  const seenKeys = new Set<string>();
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) return index;
    seenKeys.add(key);
  }
  return -1;
}

function isDangling(id: string | undefined, knownIds: ReadonlySet<string>): boolean {
  return id !== undefined && !knownIds.has(id);
}

/** Adds the children's ids to `seenChildIds`. */
function findChildError(project: Project, seenChildIds: SeenChildIds): string | undefined {
  const layerIds = collectIds(project.layers);
  for (const listKey of CHILD_LISTS) {
    const children: { id: string; projectId: string; layerId?: string }[] = project[listKey];
    const noun = CHILD_NOUNS[listKey];
    const seenIds = seenChildIds[listKey];
    const expectedIdCount = seenIds.size + children.length;
    for (const child of children) {
      seenIds.add(child.id);
      if (child.projectId !== project.id) return `a ${noun} belongs to another project`;
      if (isDangling(child.layerId, layerIds)) return `a ${noun} refers to a layer that is missing`;
    }
    if (seenIds.size < expectedIdCount) return `a ${noun}'s id is used twice`;
  }
  return undefined;
}

function findProjectError(project: Project, knownIds: KnownIds): string | undefined {
  if (project.tagIds.some((tagId) => isDangling(tagId, knownIds.tags))) return 'one of its tags is missing';
  if (project.reprintOfId === project.id) return 'it is marked as a reprint of itself';
  if (isDangling(project.reprintOfId, knownIds.projects)) return 'the project that it reprints is missing';
  if (project.layers.some((layer) => isDangling(layer.inkMixId, knownIds.inkMixes))) {
    return 'a layer refers to a recipe that is missing';
  }
  if (project.dryingWindows.some(({ start, expectedEnd }) => toEpochMs(expectedEnd) < toEpochMs(start))) {
    return 'a drying window ends before it starts';
  }
  return undefined;
}

/** Returns a message for the first duplicate id or broken reference, or `undefined` when there is none. */
export function findIntegrityError(journal: Journal): string | undefined {
  function describeError(listKey: (typeof RECORD_LISTS)[number], index: number, error: string): string {
    return `${getRecordLabel(listKey, journal[listKey][index], index)}: ${error}`;
  }

  for (const listKey of RECORD_LISTS) {
    const index = findDuplicateIndex(journal[listKey].map((record) => record.id));
    if (index >= 0) return describeError(listKey, index, 'its id is used twice');
  }
  const duplicateTagIndex = findDuplicateIndex(journal.tags.map((tag) => getNameKey(tag.name)));
  if (duplicateTagIndex >= 0) return describeError('tags', duplicateTagIndex, 'its name is used twice');

  const knownIds = {
    projects: collectIds(journal.projects),
    inkMixes: collectIds(journal.inkMixes),
    tags: collectIds(journal.tags),
  };
  const seenChildIds: SeenChildIds = {
    layers: new Set(),
    pulls: new Set(),
    dryingWindows: new Set(),
    checklist: new Set(),
  };
  for (const [index, project] of journal.projects.entries()) {
    const error = findProjectError(project, knownIds) ?? findChildError(project, seenChildIds);
    if (error) return describeError('projects', index, error);
  }
  const collectionIndex = journal.collections.findIndex(({ filter }) =>
    filter.tagIds.some((tagId) => isDangling(tagId, knownIds.tags)),
  );
  return collectionIndex >= 0
    ? describeError('collections', collectionIndex, 'one of its tags is missing')
    : undefined;
}
