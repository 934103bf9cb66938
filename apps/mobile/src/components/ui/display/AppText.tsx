import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

// Headings and figures are already large; unlimited scaling would push them off the screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  tally: 1,
  milestone: 1.2,
  display: 1.5,
  page: 1.5,
  title: 1.5,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
