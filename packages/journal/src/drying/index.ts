export * from './countdown';
export * from './dryingWindows';
export * from './durationForm';
