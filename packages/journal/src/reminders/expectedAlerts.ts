import { listOpenWindows } from '../drying/countdown';
import { isProjectOpen } from '../projects/status';
import type { AlertKind, DryingWindow, Journal, Project, Settings } from '../schema';
import { addDays, combineDateAndTime, toEpochMs, toLocalDate, type LocalDate } from '../time/dates';
import { findById } from '../utils/records';
import { getDryingAlertBody, getLeadAlertBody, getOverdueAlertBody } from './alertText';

/** Below the 64 pending notifications that iOS allows, and Android's documented 50. */
const MAX_PENDING_ALERTS = 50;

export interface AlertContent {
  title: string;
  body: string;
}

export interface Alert extends AlertContent {
  projectId: string;
  kind: AlertKind;
  /** Epoch milliseconds. */
  fireAt: number;
}

/** Identifies an alert. `fireAt` is part of the key because a project can have several drying windows. */
export function getAlertKey({
  projectId,
  kind,
  fireAt,
}: Pick<Alert, 'projectId' | 'kind' | 'fireAt'>): string {
  return `${projectId}:${kind}:${fireAt}`;
}

function groupOpenProjectsByDate(
  projects: readonly Project[],
  firstDate: LocalDate,
): Map<LocalDate, Project[]> {
  const projectsByDate = new Map<LocalDate, Project[]>();
  for (const project of projects) {
    if (!project.printDate || project.printDate < firstDate || !isProjectOpen(project)) continue;
    const sameDateProjects = projectsByDate.get(project.printDate) ?? [];
    sameDateProjects.push(project);
    projectsByDate.set(project.printDate, sameDateProjects);
  }
  return projectsByDate;
}

function listDateAlerts(
  projects: readonly Project[],
  kind: 'lead' | 'overdue',
  settings: Settings,
  now: number,
): Alert[] {
  const dayOffset = kind === 'lead' ? -settings.reminderLeadDays : 1;
  const projectsByDate = groupOpenProjectsByDate(projects, addDays(toLocalDate(now), -dayOffset));

  const alerts: Alert[] = [];
  for (const printDate of [...projectsByDate.keys()].sort()) {
    // Date arithmetic is slow on Hermes, and later dates cannot be among the soonest alerts.
    if (alerts.length >= MAX_PENDING_ALERTS) break;
    const fireAt = combineDateAndTime(addDays(printDate, dayOffset), settings.reminderTime);
    if (fireAt <= now) continue;

    const body =
      kind === 'lead'
        ? getLeadAlertBody(printDate, settings.reminderLeadDays)
        : getOverdueAlertBody(printDate);
    for (const project of projectsByDate.get(printDate) ?? []) {
      alerts.push({ projectId: project.id, kind, fireAt, title: project.title, body });
    }
  }
  return alerts;
}

// Completing cancels the alerts pending at that time; a window started afterwards still alerts.
function needsDryingAlert(project: Project, dryingWindow: DryingWindow): boolean {
  if (project.status === 'complete' && project.completedAt) {
    return toEpochMs(dryingWindow.start) > toEpochMs(project.completedAt);
  }
  return isProjectOpen(project);
}

export function listDryingAlerts(projects: readonly Project[], settings: Settings, now: number): Alert[] {
  if (!settings.dryingAlerts) return [];
  const alerts = listOpenWindows(projects, now)
    .filter(({ project, dryingWindow }) => needsDryingAlert(project, dryingWindow))
    .map(({ project, dryingWindow }): Alert => ({
      projectId: project.id,
      kind: 'drying',
      fireAt: toEpochMs(dryingWindow.expectedEnd),
      title: project.title,
      body: getDryingAlertBody(findById(project.layers, dryingWindow.layerId)?.name),
    }));
  // Windows of one project that end in the same second share one alert.
  return [...new Map(alerts.map((alert) => [getAlertKey(alert), alert])).values()];
}

/** Returns the alerts that should be pending at `now`, soonest first. */
export function listExpectedAlerts({ projects, settings }: Journal, now: number): Alert[] {
  return [
    ...listDryingAlerts(projects, settings, now),
    ...listDateAlerts(projects, 'lead', settings, now),
    ...(settings.overdueAlerts ? listDateAlerts(projects, 'overdue', settings, now) : []),
  ]
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_PENDING_ALERTS);
}
