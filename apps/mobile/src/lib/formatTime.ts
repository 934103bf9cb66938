import { countDaysBetween, MINUTES_PER_UNIT, toLocalDate, type LocalDate } from '@print-studio/journal';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { formatCount } from './formatText';

const RELATIVE_DAY_LABELS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function formatDate(date: LocalDate, today: LocalDate, pattern: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return dayjs(date).format(isCurrentYear ? pattern : `${pattern} YYYY`);
}

/** `16 Mar`, with the year when it is not the current one. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, today, 'D MMM');
}

/** `Tuesday 16 March`, with the year when it is not the current one. */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, today, 'dddd D MMMM');
}

/** Follows the phone's 12- or 24-hour setting. */
export function formatClockTime(epochMs: number): string {
  return dayjs(epochMs).format(getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm');
}

/** `Today, 14:35` or `16 Mar, 14:35`. */
export function formatDateTime(epochMs: number, today: LocalDate): string {
  const date = toLocalDate(epochMs);
  const dayLabel = RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ?? formatShortDate(date, today);
  return `${dayLabel}, ${formatClockTime(epochMs)}`;
}

/** `2 days late`, `Today`, `Tomorrow` or `In 3 days`. */
export function formatDueDate(printDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, printDate);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} late`;
  return RELATIVE_DAY_LABELS[dayCount] ?? `In ${dayCount} days`;
}

/** `30 min`, `1 h 30 min` or, from two days, `2 days 3 h` with the hours rounded up. */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes >= 2 * MINUTES_PER_UNIT.days) {
    const totalHours = Math.ceil(totalMinutes / MINUTES_PER_UNIT.hours);
    const days = `${Math.floor(totalHours / 24)} days`;
    return totalHours % 24 === 0 ? days : `${days} ${totalHours % 24} h`;
  }
  const hours = Math.floor(totalMinutes / MINUTES_PER_UNIT.hours);
  const minutes = totalMinutes % MINUTES_PER_UNIT.hours;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
