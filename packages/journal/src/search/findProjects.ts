import type { Project, ProjectFilter, Tag } from '../schema';
import { splitSearchTerms } from '../text/searchTerms';
import type { LocalDate } from '../time/dates';
import { matchesFilter } from './projectFilter';
import { searchProjects } from './searchProjects';
import { sortProjects } from './sortProjects';

export interface ProjectQuery {
  searchText: string;
  filter: ProjectFilter;
  today: LocalDate;
}

/** Archived projects are listed only when the status filter asks for them or a search matches them. */
export function findProjects(
  projects: readonly Project[],
  tags: readonly Tag[],
  { searchText, filter, today }: ProjectQuery,
): Project[] {
  const includesArchived = filter.statuses.includes('archived') || splitSearchTerms(searchText).length > 0;
  return searchProjects(sortProjects(projects), tags, searchText).filter(
    (project) => (includesArchived || project.status !== 'archived') && matchesFilter(project, filter, today),
  );
}
