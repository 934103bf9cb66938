import type { LocalDate } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../lib/services';
import { layout } from '../../../theme';
import { Button } from '../controls/Button';
import { Field, type FieldProps } from './Field';

interface OptionalDateFieldProps extends FieldProps {
  value: LocalDate | undefined;
  /** Set as soon as "Add" is pressed, because the system pickers have no empty state. */
  defaultDate: LocalDate;
  onChange: (value: LocalDate | undefined) => void;
}

export function OptionalDateField({
  value,
  defaultDate,
  onChange,
  ...fieldProps
}: OptionalDateFieldProps): ReactNode {
  const { DateTimeInput } = useServices();
  const fieldName = fieldProps.label.toLowerCase();
  return (
    <Field {...fieldProps}>
      {value === undefined ? (
        <Button
          variant="outline"
          icon="calendar"
          label={`Add ${fieldName}`}
          onPress={() => onChange(defaultDate)}
        />
      ) : (
        <View style={layout.row}>
          <DateTimeInput mode="date" label={fieldProps.label} value={value} onChange={onChange} />
          <Button
            variant="text"
            label="Clear"
            accessibleName={`Clear ${fieldName}`}
            onPress={() => onChange(undefined)}
          />
        </View>
      )}
    </Field>
  );
}
