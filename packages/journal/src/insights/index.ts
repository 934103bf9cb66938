export * from './insights';
export { PERIODS, type Period } from './period';
export type { FormatCount, MethodMisprintRate } from './pullActivity';
