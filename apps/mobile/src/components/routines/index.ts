export * from './PermissionNotice';
export * from './RoutineSettings';
export * from './UpcomingAlerts';
