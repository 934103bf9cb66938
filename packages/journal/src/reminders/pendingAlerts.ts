import type { Journal, ScheduledReminder } from '../schema';
import { toEpochMs, toInstant } from '../time/dates';
import { compareStrings } from '../utils/compare';
import { findById } from '../utils/records';
import { getAlertKey, type Alert } from './expectedAlerts';

export interface PendingAlert extends Alert {
  notificationId: string;
  /** True when the system lists the alert but its alarm may be lost or set for the wrong time. */
  needsRescheduling?: boolean;
}

export interface AlertDiff {
  toCancel: PendingAlert[];
  /** Scheduling an alert replaces a pending alert with the same key. */
  toSchedule: Alert[];
  unchanged: PendingAlert[];
}

export function diffAlerts(
  expectedAlerts: readonly Alert[],
  pendingAlerts: readonly PendingAlert[],
): AlertDiff {
  const expectedKeys = new Set(expectedAlerts.map(getAlertKey));
  const pendingByKey = new Map(pendingAlerts.map((alert) => [getAlertKey(alert), alert]));
  const diff: AlertDiff = {
    toCancel: pendingAlerts.filter((alert) => !expectedKeys.has(getAlertKey(alert))),
    toSchedule: [],
    unchanged: [],
  };

  for (const expected of expectedAlerts) {
    const pending = pendingByKey.get(getAlertKey(expected));
    if (
      pending &&
      !pending.needsRescheduling &&
      pending.title === expected.title &&
      pending.body === expected.body
    ) {
      diff.unchanged.push(pending);
    } else {
      diff.toSchedule.push(expected);
    }
  }
  return diff;
}

/** Returns the same journal when it already records `pendingAlerts`, so that nothing is written. */
export function recordPendingAlerts(journal: Journal, pendingAlerts: readonly PendingAlert[]): Journal {
  const recordedIds = new Set(journal.scheduledReminders.map((reminder) => reminder.notificationId));
  const isRecorded =
    recordedIds.size === pendingAlerts.length &&
    pendingAlerts.every((alert) => recordedIds.has(alert.notificationId));
  if (isRecorded) return journal;

  const projectIds = new Set(journal.projects.map((project) => project.id));
  const scheduledReminders = pendingAlerts
    .filter((alert) => projectIds.has(alert.projectId))
    .sort((left, right) => left.fireAt - right.fireAt || compareStrings(left.title, right.title))
    .map(({ projectId, notificationId, fireAt, kind }): ScheduledReminder => ({
      projectId,
      notificationId,
      fireAt: toInstant(fireAt),
      kind,
    }));
  return { ...journal, scheduledReminders };
}

export interface UpcomingReminder extends ScheduledReminder {
  projectTitle: string;
}

export function listUpcomingReminders(journal: Journal, now: number, limit: number): UpcomingReminder[] {
  return journal.scheduledReminders
    .filter((reminder) => toEpochMs(reminder.fireAt) > now)
    .slice(0, limit)
    .map((reminder) => ({
      ...reminder,
      projectTitle: findById(journal.projects, reminder.projectId)?.title ?? '',
    }));
}
