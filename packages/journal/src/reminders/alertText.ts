import dayjs from 'dayjs';
import type { LocalDate } from '../time/dates';

// Alerts can be delivered late, so each text also names the date.
export function getLeadAlertBody(printDate: LocalDate, leadDays: number): string {
  const relativeDay = ['today', 'tomorrow'][leadDays] ?? `in ${leadDays} days`;
  return `Print day is ${relativeDay}, ${formatLongDate(printDate)}.`;
}

export function getOverdueAlertBody(printDate: LocalDate): string {
  return `Overdue: the print date was ${formatLongDate(printDate)}.`;
}

export function getDryingAlertBody(layerName: string | undefined): string {
  return layerName ? `${layerName} should be dry now.` : 'The sheets should be dry now.';
}

function formatLongDate(date: LocalDate): string {
  return dayjs(date).format('dddd D MMMM');
}
