import { addDays, type Instant, type LocalDate } from '../time/dates';

export const PERIODS = ['30days', '90days', 'allTime'] as const;
export type Period = (typeof PERIODS)[number];

export type InstantPredicate = (instant: Instant) => boolean;

const DAY_COUNTS = { '30days': 30, '90days': 90 };

/** A period ends with `today`, and tests the date on which an instant was recorded. */
export function createPeriodPredicate(period: Period, today: LocalDate): InstantPredicate {
  if (period === 'allTime') return () => true;
  const firstDay = addDays(today, 1 - DAY_COUNTS[period]);
  const tomorrow = addDays(today, 1);
  // An instant starts with its recorded date, so it compares with a bare date as a string.
  return (instant) => instant >= firstDay && instant < tomorrow;
}
