import { getAlertKey, type PendingAlert } from '@print-studio/journal';
import type {
  PermissionStatus,
  ReminderScheduler,
  TapListener,
} from '@print-studio/mobile/src/lib/reminderScheduler';
import { createId } from '../builders';

export class MemoryScheduler implements ReminderScheduler {
  permission: PermissionStatus = 'granted';
  /** What the user answers when asked. */
  permissionAnswer: PermissionStatus = 'granted';
  exactAlarms: ReminderScheduler['exactAlarms'];
  isFailing = false;
  callCounts = { schedule: 0, cancel: 0, requestPermission: 0, openSettings: 0 };

  private alerts: PendingAlert[] = [];
  private tapListener: TapListener | undefined;
  private queuedTapProjectId: string | undefined;

  /** Soonest first. An alert whose time has passed has been delivered. */
  get pendingAlerts() {
    return this.alerts
      .filter((alert) => alert.fireAt > Date.now())
      .sort((left, right) => left.fireAt - right.fireAt);
  }

  tapAlert(projectId: string) {
    if (this.tapListener) this.tapListener(projectId);
    else this.queuedTapProjectId = projectId;
  }

  async schedule(projectId, kind, fireAt, content) {
    this.callCounts.schedule += 1;
    if (this.isFailing) throw new Error('Injected scheduler failure');
    if (this.permission !== 'granted' || fireAt <= Date.now()) return undefined;

    const alert = { notificationId: createId(), projectId, kind, fireAt, ...content };
    this.alerts = [...this.alerts.filter((other) => getAlertKey(other) !== getAlertKey(alert)), alert];
    return alert.notificationId;
  }

  async cancel(notificationId) {
    this.callCounts.cancel += 1;
    if (this.isFailing) throw new Error('Injected scheduler failure');
    this.alerts = this.alerts.filter((alert) => alert.notificationId !== notificationId);
  }

  async cancelForProject(projectId) {
    this.alerts = this.alerts.filter((alert) => alert.projectId !== projectId);
  }

  async listPending() {
    return this.pendingAlerts;
  }

  async permissionStatus() {
    return this.permission;
  }

  async requestPermission() {
    this.callCounts.requestPermission += 1;
    this.permission = this.permissionAnswer;
    return this.permission;
  }

  async openSettings() {
    this.callCounts.openSettings += 1;
  }

  subscribeToTaps(listener) {
    this.tapListener = listener;
    if (this.queuedTapProjectId) listener(this.queuedTapProjectId);
    this.queuedTapProjectId = undefined;
    return () => {
      this.tapListener = undefined;
    };
  }
}
