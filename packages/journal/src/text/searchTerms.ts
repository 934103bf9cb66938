import { normalizeForSearch } from './normalize';

export function splitSearchTerms(searchText: string): string[] {
  return normalizeForSearch(searchText).split(/\s+/).filter(Boolean);
}

/** True when every term of `searchText` occurs in `text`, ignoring case and accents. */
export function matchesSearchTerms(text: string, searchText: string): boolean {
  if (searchText === '') return true;
  const normalizedText = normalizeForSearch(text);
  return splitSearchTerms(searchText).every((term) => normalizedText.includes(term));
}
