export * from './DayEvents';
export * from './MonthGrid';
