import dayjs from 'dayjs';
import { getWindowEnd } from '../drying/dryingWindows';
import { isOverdue } from '../projects/dueDates';
import type { Project } from '../schema';
import { toLocalDate, type LocalDate } from '../time/dates';

export const CALENDAR_EVENT_KINDS = ['printDate', 'dryingEnd', 'overdue'] as const;
export type CalendarEventKind = (typeof CALENDAR_EVENT_KINDS)[number];

export type CalendarEvent = { id: string; project: Project } & (
  { kind: 'printDate' | 'overdue' } | { kind: 'dryingEnd'; endsAt: number }
);

export type EventsByDate = ReadonlyMap<LocalDate, CalendarEvent[]>;

/** Groups the print dates and drying ends of the month that contains `dateInMonth`. */
export function getMonthEvents(
  projects: readonly Project[],
  dateInMonth: LocalDate,
  today: LocalDate,
): EventsByDate {
  const month = dayjs(dateInMonth);
  const monthPrefix = month.format('YYYY-MM');
  const monthStart = month.startOf('month').valueOf();
  const monthEnd = month.endOf('month').valueOf();

  const eventsByDate = new Map<LocalDate, CalendarEvent[]>();
  function addEvent(date: LocalDate, event: CalendarEvent): void {
    const events = eventsByDate.get(date) ?? [];
    events.push(event);
    eventsByDate.set(date, events);
  }

  for (const project of projects) {
    if (project.printDate?.startsWith(monthPrefix)) {
      addEvent(project.printDate, {
        id: project.id,
        project,
        kind: isOverdue(project, today) ? 'overdue' : 'printDate',
      });
    }
    for (const dryingWindow of project.dryingWindows) {
      const endsAt = getWindowEnd(dryingWindow);
      if (endsAt >= monthStart && endsAt <= monthEnd) {
        addEvent(toLocalDate(endsAt), { id: dryingWindow.id, project, kind: 'dryingEnd', endsAt });
      }
    }
  }
  return eventsByDate;
}
