import type { Project } from '../schema';
import { getNameKey } from '../text/normalize';
import { matchesSearchTerms } from '../text/searchTerms';

/** Lists the distinct values of `field`, those of the newest projects first. */
export function listUsedValues(projects: readonly Project[], field: 'paperStock' | 'series'): string[] {
  const valuesByKey = new Map<string, string>();
  for (const value of new Set(projects.map((project) => project[field]).reverse())) {
    if (value && !valuesByKey.has(getNameKey(value))) valuesByKey.set(getNameKey(value), value);
  }
  return [...valuesByKey.values()];
}

/** Returns the first `limit` candidates that contain `typedText` and differ from it. */
export function filterSuggestions(candidates: readonly string[], typedText: string, limit: number): string[] {
  return candidates
    .filter((candidate) => candidate !== typedText && matchesSearchTerms(candidate, typedText))
    .slice(0, limit);
}
