import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import type { DateTimeInputProps } from '../lib/services';
import { colors } from '../theme';
import { fromPickerDate, toPickerDate } from './dateTimeValue';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      display="compact"
      themeVariant="light"
      accentColor={colors.primary}
      accessibilityLabel={label}
      value={toPickerDate(mode, value)}
      onValueChange={(_event, date) => onChange(fromPickerDate(mode, date))}
    />
  );
}
