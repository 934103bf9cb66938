import { isProjectOpen } from '../projects/status';
import type { Project } from '../schema';
import { toEpochMs } from '../time/dates';
import { memoizeByIdentity } from '../utils/memoize';

interface SortEntry {
  project: Project;
  group: number;
  rank: number;
}

const getSortEntry = memoizeByIdentity((project: Project): SortEntry => {
  if (!isProjectOpen(project)) {
    const group = project.status === 'complete' ? 2 : 3;
    return { project, group, rank: -toEpochMs(project.completedAt ?? project.createdAt) };
  }
  if (project.printDate) return { project, group: 0, rank: Date.parse(project.printDate) };
  return { project, group: 1, rank: -toEpochMs(project.createdAt) };
});

/** Open projects by print date; then undated, complete and archived ones, each newest first. */
export const sortProjects = memoizeByIdentity((projects: readonly Project[]): readonly Project[] =>
  projects
    .map(getSortEntry)
    .sort((left, right) => left.group - right.group || left.rank - right.rank)
    .map(({ project }) => project),
);
