export * from './AppShell';
export * from './RootStack';
