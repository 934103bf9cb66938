import { DURATION_UNITS, type DurationFormValues, type DurationUnit } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldErrorProps } from '../../../lib/useForm';
import { layout, sizes } from '../../../theme';
import { Chip } from '../controls/Chip';
import { Field } from './Field';
import { Input } from './Input';

interface DurationFieldProps extends FieldErrorProps {
  label: string;
  value: DurationFormValues;
  onChange: (value: DurationFormValues) => void;
}

const UNIT_LABELS: Record<DurationUnit, string> = { minutes: 'min', hours: 'hours', days: 'days' };

export function DurationField({ value, onChange, ...inputProps }: DurationFieldProps): ReactNode {
  return (
    <Field label={inputProps.label} error={inputProps.error}>
      <View style={layout.wrap}>
        <Input
          {...inputProps}
          inputMode="decimal"
          selectTextOnFocus
          value={value.amount}
          onChangeText={(amount) => onChange({ ...value, amount })}
          style={styles.amount}
        />
        <View role="radiogroup" aria-label="Unit" style={layout.wrap}>
          {DURATION_UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={UNIT_LABELS[unit]}
              isSelected={unit === value.unit}
              onPress={() => onChange({ ...value, unit })}
            />
          ))}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, width: sizes.control * 1.5 },
});
