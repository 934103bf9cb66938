import type { Project } from '../schema';
import { countDaysBetween, type LocalDate } from '../time/dates';
import { isProjectOpen } from './status';

export function isOverdue(project: Project, today: LocalDate): boolean {
  return isProjectOpen(project) && project.printDate !== undefined && project.printDate < today;
}

export function isDueSoon(project: Project, today: LocalDate, dueSoonDays: number): boolean {
  if (!isProjectOpen(project) || project.printDate === undefined) return false;
  return project.printDate >= today && countDaysBetween(today, project.printDate) <= dueSoonDays;
}
