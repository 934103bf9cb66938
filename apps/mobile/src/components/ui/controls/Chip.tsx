import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, joinStyles, layout, radii, sizes, spacing } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import type { IconName } from '../display/svgIcons';
import { Swatch, type SwatchInk } from '../display/Swatch';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  ink?: SwatchInk;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  ink,
  accessibleName,
}: ChipProps): ReactNode {
  const contentColor = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={joinStyles(styles, 'pill', isSelected && 'selected')}>
        {ink && <Swatch ink={ink} size="small" isOnDark={isSelected} />}
        {icon && <Icon name={icon} size="sm" color={contentColor} />}
        <AppText variant="secondaryStrong" color={contentColor} numberOfLines={1} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
});
