export * from './collection';
export * from './constants';
export * from './inkMix';
export * from './journal';
export * from './project';
export * from './scheduledReminder';
export * from './settings';
export * from './tag';
