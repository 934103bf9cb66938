import type { CalendarEventKind } from '@print-studio/journal';
import type { ColorName } from '../../theme';

export const EVENT_STYLES: Record<CalendarEventKind, { label: string; noun: string; color: ColorName }> = {
  printDate: { label: 'Print date', noun: 'print date', color: 'text' },
  dryingEnd: { label: 'Drying ends', noun: 'drying end', color: 'drying' },
  overdue: { label: 'Overdue', noun: 'overdue print', color: 'warning' },
};
