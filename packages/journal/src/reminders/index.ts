export * from './expectedAlerts';
export * from './pendingAlerts';
