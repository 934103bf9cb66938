import { parseInteger } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextFieldBinding } from '../../../lib/useForm';
import { layout, spacing, typography } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { SplitRow } from '../display/SplitRow';
import { Field } from './Field';
import { FieldError } from './FieldError';
import { Input } from './Input';

interface CountFieldProps extends TextFieldBinding {
  label: string;
  hint?: string;
  max: number;
}

/** A count from 1 to `max` that is stepped or typed. */
export function CountField({ hint, max, ...inputProps }: CountFieldProps): ReactNode {
  const { label, value, error, onChangeText } = inputProps;

  function stepCount(delta: number): void {
    const result = parseInteger(value);
    const count = 'value' in result ? result.value : 0;
    onChangeText(String(Math.min(max, Math.max(1, count + delta))));
  }

  const stepper = (
    <View style={layout.tightRow}>
      <IconButton variant="outline" icon="subtract" label="One fewer" onPress={() => stepCount(-1)} />
      <Input
        {...inputProps}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={styles.input}
      />
      <IconButton variant="outline" icon="add" label="One more" onPress={() => stepCount(1)} />
    </View>
  );

  return (
    <View style={layout.tightStack}>
      <SplitRow minContentWidth={80} trailing={stepper}>
        <Field label={label} hint={hint} />
      </SplitRow>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 84,
    paddingHorizontal: spacing.xs,
    textAlign: 'center',
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
});
