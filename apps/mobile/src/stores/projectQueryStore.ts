import { EMPTY_FILTER, replaceTagId, type ProjectFilter } from '@print-studio/journal';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The search and filter of the Projects tab, which other screens also set. */
export interface ProjectQueryState {
  searchText: string;
  filter: ProjectFilter;
  setSearchText: (searchText: string) => void;
  setFilter: (filter: ProjectFilter) => void;
  /** Clears the search, and replaces the filter with `criteria`. */
  resetQuery: (criteria?: Partial<ProjectFilter>) => void;
  /** Follows a tag merge, or a tag deletion when `replacementId` is omitted. */
  replaceFilterTag: (tagId: string, replacementId?: string) => void;
}

export function createProjectQueryStore(): StoreApi<ProjectQueryState> {
  return createStore<ProjectQueryState>()((set) => ({
    searchText: '',
    filter: EMPTY_FILTER,
    setSearchText: (searchText) => set({ searchText }),
    setFilter: (filter) => set({ filter }),
    resetQuery: (criteria) => set({ searchText: '', filter: { ...EMPTY_FILTER, ...criteria } }),
    replaceFilterTag: (tagId, replacementId) =>
      set(({ filter }) => ({ filter: replaceTagId(filter, tagId, replacementId) })),
  }));
}
