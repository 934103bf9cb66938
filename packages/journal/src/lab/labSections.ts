import { listOpenWindows, type OpenWindow } from '../drying/countdown';
import { isDueSoon, isOverdue } from '../projects/dueDates';
import { isProjectOpen } from '../projects/status';
import type { Project } from '../schema';
import { toLocalDate } from '../time/dates';
import { compareStrings } from '../utils/compare';

export interface LabSections {
  inProgress: Project[];
  drying: OpenWindow[];
  /** A project with several open windows counts once. */
  dryingProjectCount: number;
  dueSoon: Project[];
  overdue: Project[];
}

function compareByPrintDate(left: Project, right: Project): number {
  return compareStrings(left.printDate ?? '', right.printDate ?? '');
}

function compareByLatestUpdate(left: Project, right: Project): number {
  return compareStrings(right.updatedAt, left.updatedAt);
}

/** A project appears in every section that it qualifies for. */
export function getLabSections(projects: readonly Project[], now: number, dueSoonDays: number): LabSections {
  const today = toLocalDate(now);
  const openProjects = projects.filter(isProjectOpen);
  const drying = listOpenWindows(projects, now);
  return {
    inProgress: openProjects.filter((project) => project.status === 'active').sort(compareByLatestUpdate),
    drying,
    dryingProjectCount: new Set(drying.map(({ project }) => project)).size,
    dueSoon: openProjects
      .filter((project) => isDueSoon(project, today, dueSoonDays))
      .sort(compareByPrintDate),
    overdue: openProjects.filter((project) => isOverdue(project, today)).sort(compareByPrintDate),
  };
}
