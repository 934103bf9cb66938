import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, joinStyles, layout, radii, sizes, spacing, type ColorName, type Tone } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import type { IconName } from '../display/svgIcons';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outline' | 'pill' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  /** Tells apart buttons that share a label, such as one per project. */
  accessibilityHint?: string;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, (tone: Tone) => { surface?: ViewStyle; content: ColorName }> = {
  filled: (tone) => ({ surface: { backgroundColor: colors[tone] }, content: 'textInverse' }),
  outline: () => ({ content: 'text' }),
  pill: (tone) => ({ surface: { borderColor: colors[tone] }, content: tone }),
  text: (tone) => ({ content: tone }),
};

export function Button({
  label,
  variant = 'filled',
  tone = 'primary',
  icon,
  accessibleName,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { surface, content } = VARIANT_COLORS[variant](tone);
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      style={[joinStyles(styles, 'button', variant), surface, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && <Icon name={icon} color={content} />}
      <AppText
        variant={variant === 'pill' ? 'secondaryStrong' : 'bodyStrong'}
        color={content}
        isCentered
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  filled: { minHeight: sizes.button },
  outline: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  pill: { borderWidth: 1, borderRadius: radii.pill, backgroundColor: colors.card },
  text: { paddingHorizontal: spacing.xs },
});
