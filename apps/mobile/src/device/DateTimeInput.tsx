import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Button } from '../components/ui';
import { formatClockTime } from '../lib/formatTime';
import type { DateTimeInputProps } from '../lib/services';
import { fromPickerDate, toPickerDate } from './dateTimeValue';

/** Android's picker is a dialog. Its component form reopens on every render, so the imperative API is used. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const date = toPickerDate(mode, value);
  const text = mode === 'date' ? dayjs(date).format('D MMM YYYY') : formatClockTime(date.getTime());

  function openPicker(): void {
    DateTimePickerAndroid.open({
      mode,
      value: date,
      onValueChange: (_event, pickedDate) => onChange(fromPickerDate(mode, pickedDate)),
    });
  }

  return <Button variant="outline" label={text} accessibleName={`${label}: ${text}`} onPress={openPicker} />;
}
