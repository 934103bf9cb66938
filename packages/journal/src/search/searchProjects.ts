import type { Project, Tag } from '../schema';
import { normalizeForSearch } from '../text/normalize';
import { splitSearchTerms } from '../text/searchTerms';
import { memoizeByIdentity } from '../utils/memoize';

const getProjectSearchText = memoizeByIdentity((project: Project): string =>
  normalizeForSearch([project.title, project.series, project.paperStock, project.notes].join('\n')),
);

const getTagSearchText = memoizeByIdentity((tag: Tag): string => normalizeForSearch(tag.name));

/** Keeps the projects in which every term of `query` occurs in the title, series, paper, tags or notes. */
export function searchProjects(
  projects: readonly Project[],
  tags: readonly Tag[],
  query: string,
): readonly Project[] {
  let matches = projects;
  for (const term of splitSearchTerms(query)) {
    const matchingTagIds = new Set(
      tags.filter((tag) => getTagSearchText(tag).includes(term)).map((tag) => tag.id),
    );
    matches = matches.filter(
      (project) =>
        getProjectSearchText(project).includes(term) ||
        project.tagIds.some((tagId) => matchingTagIds.has(tagId)),
    );
  }
  return matches;
}
