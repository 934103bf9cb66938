import { addDays, type Instant, type LocalDate } from '../time/dates';

export const PERIODS = ['30days', '90days', 'allTime'] as const;
export type Period = (typeof PERIODS)[number];

/** An instant starts with the date on which it was recorded, so it compares with these bounds as a string. */
export interface DateRange {
  start: LocalDate;
  endExclusive: LocalDate;
}

export const ALL_TIME: DateRange = { start: '0000-00-00', endExclusive: '9999-99-99' };

const DAY_COUNTS = { '30days': 30, '90days': 90 };

/** A period of days ends with `today`. */
export function getPeriodRange(period: Period, today: LocalDate): DateRange {
  if (period === 'allTime') return ALL_TIME;
  return { start: addDays(today, 1 - DAY_COUNTS[period]), endExclusive: addDays(today, 1) };
}

export function isInRange(instant: Instant, range: DateRange): boolean {
  return instant >= range.start && instant < range.endExclusive;
}
