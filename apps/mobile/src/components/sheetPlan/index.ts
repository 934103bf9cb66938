export * from './SheetPlanForm';
