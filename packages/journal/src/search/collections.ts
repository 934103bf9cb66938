import type { ChangeContext } from '../change';
import type { Collection, Journal, ProjectFilter } from '../schema';
import { findById, removeById, updateById } from '../utils/records';
import { areFiltersEqual, hasCriteria } from './projectFilter';

/** Finds the collection that `filter` shows. `chosenId` decides between collections with equal filters. */
export function findActiveCollection(
  collections: readonly Collection[],
  filter: ProjectFilter,
  chosenId: string | undefined,
): Collection | undefined {
  const matches = collections.filter((collection) => areFiltersEqual(collection.filter, filter));
  return findById(matches, chosenId) ?? (hasCriteria(filter) ? matches[0] : undefined);
}

export function addCollection(
  journal: Journal,
  name: string,
  filter: ProjectFilter,
  { createId }: ChangeContext,
): Journal {
  return { ...journal, collections: [...journal.collections, { id: createId(), name, filter }] };
}

export function renameCollection(journal: Journal, collectionId: string, name: string): Journal {
  return {
    ...journal,
    collections: updateById(journal.collections, collectionId, (collection) => ({ ...collection, name })),
  };
}

export function deleteCollection(journal: Journal, collectionId: string): Journal {
  return { ...journal, collections: removeById(journal.collections, collectionId) };
}
