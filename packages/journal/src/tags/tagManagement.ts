import type { Collection, Journal, Project, Tag } from '../schema';
import { matchesSearchTerms } from '../text/searchTerms';
import { sortByName } from '../utils/compare';
import { findById, findByName, removeById, updateById } from '../utils/records';

export interface TagUsage {
  tag: Tag;
  projects: Project[];
  collections: Collection[];
}

/** Lists the tags that match `searchText` by name, each with the records that use it. */
export function listTagUsage(journal: Journal, searchText: string = ''): TagUsage[] {
  const tags = sortByName(journal.tags.filter((tag) => matchesSearchTerms(tag.name, searchText)));
  const usageByTagId = new Map<string, TagUsage>(
    tags.map((tag) => [tag.id, { tag, projects: [], collections: [] }]),
  );
  for (const project of journal.projects) {
    for (const tagId of project.tagIds) usageByTagId.get(tagId)?.projects.push(project);
  }
  for (const collection of journal.collections) {
    for (const tagId of collection.filter.tagIds) usageByTagId.get(tagId)?.collections.push(collection);
  }
  return [...usageByTagId.values()];
}

export function renameTag(journal: Journal, tagId: string, name: string): Journal {
  if (findByName(removeById(journal.tags, tagId), name))
    throw new Error(`Another tag already has name=${name}`);
  return { ...journal, tags: updateById(journal.tags, tagId, (tag) => ({ ...tag, name })) };
}

/** Replaces `tagId` in a project or a filter, or removes it when `replacementId` is omitted. */
export function replaceTagId<T extends { tagIds: string[] }>(
  record: T,
  tagId: string,
  replacementId?: string,
): T {
  if (!record.tagIds.includes(tagId)) return record;
  const tagIds = record.tagIds.flatMap((id) => (id === tagId ? (replacementId ?? []) : id));
  return { ...record, tagIds: [...new Set(tagIds)] };
}

function removeTag(journal: Journal, tagId: string, replacementId?: string): Journal {
  return {
    ...journal,
    tags: removeById(journal.tags, tagId),
    projects: journal.projects.map((project) => replaceTagId(project, tagId, replacementId)),
    collections: journal.collections.map((collection) => ({
      ...collection,
      filter: replaceTagId(collection.filter, tagId, replacementId),
    })),
  };
}

export function deleteTag(journal: Journal, tagId: string): Journal {
  return removeTag(journal, tagId);
}

export function mergeTags(journal: Journal, sourceTagId: string, targetTagId: string): Journal {
  if (sourceTagId === targetTagId || !findById(journal.tags, targetTagId)) {
    throw new Error(`Cannot merge sourceTagId=${sourceTagId} into targetTagId=${targetTagId}`);
  }
  return removeTag(journal, sourceTagId, targetTagId);
}
