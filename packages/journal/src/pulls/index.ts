export * from './counts';
export * from './pullForms';
export * from './pulls';
