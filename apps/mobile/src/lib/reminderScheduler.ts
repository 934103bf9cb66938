import type { AlertContent, AlertKind, PendingAlert } from '@print-studio/journal';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type TapListener = (projectId: string) => void;

/** Local notifications. */
export interface ReminderScheduler {
  /**
   * Replaces any pending alert with the same `projectId`, `kind` and `fireAt` (epoch milliseconds).
   * Resolves with the notification id, or `undefined` when `fireAt` has passed or permission is missing.
   */
  schedule(
    projectId: string,
    kind: AlertKind,
    fireAt: number,
    content: AlertContent,
  ): Promise<string | undefined>;
  cancel(notificationId: string): Promise<void>;
  cancelForProject(projectId: string): Promise<void>;
  listPending(): Promise<PendingAlert[]>;

  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;

  /** Present on platforms where exact alarms need a permission of their own. */
  exactAlarms?: {
    isAllowed(): Promise<boolean>;
    openSettings(): Promise<void>;
  };

  /** Also delivers a tap that arrived before subscribing. Returns the unsubscribe function. */
  subscribeToTaps(listener: TapListener): () => void;
}
