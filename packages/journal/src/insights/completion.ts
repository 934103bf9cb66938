import { isOverdue } from '../projects/dueDates';
import type { Project } from '../schema';
import { getRecordedDate, type LocalDate } from '../time/dates';
import { isInRange, type DateRange } from './period';

export interface CompletionRate {
  completedCount: number;
  /** Complete, Active and overdue Planned projects. */
  eligibleCount: number;
  /** A fraction from 0 to 1, or `undefined` when `eligibleCount` is 0. */
  rate: number | undefined;
}

export interface FinishedEditions {
  count: number;
  latestDate: LocalDate | undefined;
  /** Finished in the period and then archived; not part of `count`. */
  archivedCount: number;
}

export function getCompletionRate(
  projects: readonly Project[],
  range: DateRange,
  today: LocalDate,
): CompletionRate {
  const createdProjects = projects.filter((project) => isInRange(project.createdAt, range));
  const completedCount = createdProjects.filter((project) => project.status === 'complete').length;
  const unfinishedCount = createdProjects.filter(
    (project) => project.status === 'active' || isOverdue(project, today),
  ).length;
  const eligibleCount = completedCount + unfinishedCount;
  return {
    completedCount,
    eligibleCount,
    rate: eligibleCount === 0 ? undefined : completedCount / eligibleCount,
  };
}

export function getFinishedEditions(projects: readonly Project[], range: DateRange): FinishedEditions {
  const editions: FinishedEditions = { count: 0, latestDate: undefined, archivedCount: 0 };
  for (const { status, completedAt, updatedAt } of projects) {
    if (status === 'archived' && completedAt && isInRange(completedAt, range)) editions.archivedCount += 1;

    // `completedAt` is optional in a backup, even on a Complete project.
    const finishedAt = completedAt ?? updatedAt;
    if (status !== 'complete' || !isInRange(finishedAt, range)) continue;
    editions.count += 1;
    if (!editions.latestDate || finishedAt > editions.latestDate)
      editions.latestDate = getRecordedDate(finishedAt);
  }
  return editions;
}
