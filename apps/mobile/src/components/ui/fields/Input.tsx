import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useServices } from '../../../lib/services';
import { colors, joinStyles, radii, sizes, spacing, typography } from '../../../theme';

export interface InputProps extends TextInputProps {
  label: string;
  error?: string;
  inputRef?: Ref<TextInput>;
}

/** A sheet moves out of the keyboard's way only for its own kind of text input. */
export const IsInSheetContext = createContext(false);

export function Input({
  label,
  error,
  inputRef,
  multiline,
  style,
  ...textInputProps
}: InputProps): ReactNode {
  const { SheetTextInput } = useServices();
  const InputComponent = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <InputComponent
      ref={inputRef}
      accessibilityLabel={label}
      accessibilityHint={error}
      multiline={multiline}
      // On iOS this also gives a number pad its Done button.
      enterKeyHint={multiline ? undefined : 'done'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[joinStyles(styles, 'input', multiline && 'multiline', error !== undefined && 'invalid'), style]}
      {...textInputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it moves a single line of text off centre.
  input: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: sizes.control * 2, paddingTop: spacing.md, verticalAlign: 'top' },
  invalid: { borderColor: colors.warning, borderWidth: 2 },
});
