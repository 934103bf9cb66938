import * as v from 'valibot';
import { parseForm, type FormResult } from '../forms/parseForm';
import { tagSchema, type Tag } from '../schema';
import { matchesSearchTerms } from '../text/searchTerms';
import { findById, findByName } from '../utils/records';

export function getTagsByIds(tags: readonly Tag[], tagIds: readonly string[]): Tag[] {
  return tagIds.flatMap((tagId) => findById(tags, tagId) ?? []);
}

/** Adds `typedName` to a form's tags, in the spelling of a tag that already has that name. */
export function addTagName(
  tagNames: readonly string[],
  typedName: string,
  tags: readonly Tag[],
): FormResult<string[]> {
  const result = parseForm(v.pick(tagSchema, ['name']), { name: typedName });
  if (!result.isValid) return result;
  const knownNames = [...tags, ...tagNames.map((name) => ({ name }))];
  const { name } = findByName(knownNames, typedName) ?? result.output;
  return { isValid: true, output: [...new Set([...tagNames, name])] };
}

/** Lists the newest tags that match the typed text and are not chosen yet. */
export function listTagSuggestions(
  tags: readonly Tag[],
  { tagNames, pendingTagName }: { tagNames: readonly string[]; pendingTagName: string },
  limit: number,
): string[] {
  return tags
    .map((tag) => tag.name)
    .filter((name) => !tagNames.includes(name) && matchesSearchTerms(name, pendingTagName))
    .reverse()
    .slice(0, limit);
}

/** Maps `names` to tag ids. The returned `tags` include a new tag for each unknown name. */
export function resolveTagNames(
  existingTags: Tag[],
  names: readonly string[],
  createId: () => string,
): { tags: Tag[]; tagIds: string[] } {
  let tags = existingTags;
  const tagIds = new Set<string>();
  for (const name of names) {
    let tag = findByName(tags, name);
    if (!tag) {
      tag = { id: createId(), name };
      tags = [...tags, tag];
    }
    tagIds.add(tag.id);
  }
  return { tags, tagIds: [...tagIds] };
}
