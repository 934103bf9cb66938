import { diffAlerts, type Alert, type PendingAlert } from '@print-studio/journal';
import type { ReminderScheduler } from './reminderScheduler';

export interface ReconcileResult {
  pendingAlerts: PendingAlert[];
  failureCount: number;
}

/** Cancels and schedules only the difference. One failed call does not prevent the others. */
export async function reconcileAlerts(
  scheduler: ReminderScheduler,
  expectedAlerts: Alert[],
  isPermitted: boolean,
): Promise<ReconcileResult> {
  const { toCancel, toSchedule, unchanged } = diffAlerts(expectedAlerts, await scheduler.listPending());
  const pendingAlerts = [...unchanged];

  async function scheduleAlert(alert: Alert): Promise<void> {
    const { projectId, kind, fireAt, title, body } = alert;
    const notificationId = await scheduler.schedule(projectId, kind, fireAt, { title, body });
    if (notificationId !== undefined) pendingAlerts.push({ ...alert, notificationId });
  }

  // Cancelling first keeps the total under the system's limit on pending notifications.
  const cancellations = await Promise.allSettled(
    toCancel.map((alert) => scheduler.cancel(alert.notificationId)),
  );
  const schedulings = await Promise.allSettled(isPermitted ? toSchedule.map(scheduleAlert) : []);
  const failureCount = [...cancellations, ...schedulings].filter(
    ({ status }) => status === 'rejected',
  ).length;
  return { pendingAlerts, failureCount };
}
