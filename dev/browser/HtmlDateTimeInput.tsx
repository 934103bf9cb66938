import { isValidDate } from '@print-studio/journal';
import type { DateTimeInputProps } from '@print-studio/mobile/src/lib/services';
import { colors, radii, sizes, spacing, typography } from '@print-studio/mobile/src/theme';
import { useState, type CSSProperties, type ReactNode } from 'react';

/** Like the phone's pickers, it reports complete values only. */
export function HtmlDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const [partialText, setPartialText] = useState<string>();

  function handleChange(text: string): void {
    const isComplete = mode === 'date' ? isValidDate(text) : text !== '';
    setPartialText(isComplete ? undefined : text);
    if (isComplete) onChange(text);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={partialText ?? value}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setPartialText(undefined)}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: sizes.control,
  paddingInline: spacing.sm,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.input,
  background: colors.card,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
