import {
  combineDateAndTime,
  toEpochMs,
  toInstant,
  toLocalDate,
  toLocalTime,
  type Instant,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../lib/services';
import { layout } from '../../theme';
import { Field } from '../ui';

interface PullTimeFieldProps {
  value: Instant;
  error: string | undefined;
  onChange: (value: Instant) => void;
}

export function PullTimeField({ value, error, onChange }: PullTimeFieldProps): ReactNode {
  const { DateTimeInput } = useServices();
  const date = toLocalDate(toEpochMs(value));
  const time = toLocalTime(toEpochMs(value));
  return (
    <Field label="Pulled on" error={error}>
      <View style={layout.wrap}>
        <DateTimeInput
          mode="date"
          label="Date"
          value={date}
          onChange={(newDate) => onChange(toInstant(combineDateAndTime(newDate, time)))}
        />
        <DateTimeInput
          mode="time"
          label="Time"
          value={time}
          onChange={(newTime) => onChange(toInstant(combineDateAndTime(date, newTime)))}
        />
      </View>
    </Field>
  );
}
