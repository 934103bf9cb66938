export * from './Countdown';
export * from './DryingPanel';
export * from './DurationSheet';
export * from './StartDryingSheet';
