import dayjs from 'dayjs';

/** A calendar date without a time zone: `2027-03-10`. Sorts as a string. */
export type LocalDate = string;

/** Local time with its UTC offset: `2027-03-10T14:05:00+01:00`. Compare through `toEpochMs`. */
export type Instant = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_PATTERN = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

export function toInstant(epochMs: number): Instant {
  return dayjs(epochMs).format();
}

export function toEpochMs(instant: Instant): number {
  return Date.parse(instant);
}

export function toLocalDate(epochMs: number): LocalDate {
  return dayjs(epochMs).format(DATE_FORMAT);
}

/** Returns the wall-clock time as `HH:mm`. */
export function toLocalTime(epochMs: number): string {
  return dayjs(epochMs).format('HH:mm');
}

/** Returns the date in the time zone where `instant` was recorded. */
export function getRecordedDate(instant: Instant): LocalDate {
  return instant.slice(0, DATE_FORMAT.length);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return dayjs(date).startOf('month').format(DATE_FORMAT);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  // Date.parse reads bare dates as UTC, so a daylight-saving change cannot skew the difference.
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** Returns the epoch milliseconds of the wall-clock `time` (`HH:mm`) on `date`. */
export function combineDateAndTime(date: LocalDate, time: string): number {
  return dayjs(`${date}T${time}`).valueOf();
}

export function isValidDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  // Every month has 28 days. A later day that does not exist rolls over into the next month.
  const dayOfMonth = Number(text.slice(-2));
  return dayOfMonth <= 28 || new Date(text).getUTCDate() === dayOfMonth;
}
