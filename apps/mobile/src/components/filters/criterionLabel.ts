import { findById, type FilterCriterion, type LocalDate, type Tag } from '@print-studio/journal';
import { formatShortDate } from '../../lib/formatTime';
import { FORMAT_LABELS, METHOD_LABELS, STATUS_LABELS } from '../../lib/labels';

export function getCriterionLabel(
  { field, value }: FilterCriterion,
  tags: readonly Tag[],
  today: LocalDate,
): string {
  switch (field) {
    case 'statuses':
      return STATUS_LABELS[value];
    case 'formats':
      return FORMAT_LABELS[value];
    case 'methods':
      return METHOD_LABELS[value];
    case 'tagIds':
      return findById(tags, value)?.name ?? '';
    case 'overdueOnly':
      return 'Overdue';
    case 'repeatWorthyOnly':
      return 'Repeat-worthy';
    case 'series':
      return value;
    case 'dateFrom':
      return `From ${formatShortDate(value, today)}`;
    case 'dateTo':
      return `To ${formatShortDate(value, today)}`;
  }
}
