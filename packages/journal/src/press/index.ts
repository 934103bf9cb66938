export * from './sheetPlan';
export * from './sheetPlanForm';
export * from './spareSheets';
export * from './tally';
