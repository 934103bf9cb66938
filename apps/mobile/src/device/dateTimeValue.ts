import { combineDateAndTime, toLocalDate, toLocalTime } from '@print-studio/journal';
import type { DateTimeInputProps } from '../lib/services';

type Mode = DateTimeInputProps['mode'];

// A date with no daylight-saving change, so that every time of day exists on it.
const TIME_REFERENCE_DATE = '2027-01-15';

export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(
    mode === 'date' ? combineDateAndTime(value, '12:00') : combineDateAndTime(TIME_REFERENCE_DATE, value),
  );
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return mode === 'date' ? toLocalDate(date.getTime()) : toLocalTime(date.getTime());
}
