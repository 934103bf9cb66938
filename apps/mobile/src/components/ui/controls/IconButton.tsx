import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, radii, shadows, sizes, spacing } from '../../../theme';
import { Icon } from '../display/Icon';
import type { IconName } from '../display/svgIcons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'floating';
  disabled?: boolean;
}

export function IconButton({ icon, label, variant, ...touchableProps }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[layout.centered, variant && styles[variant]]} {...touchableProps}>
      <Icon
        name={icon}
        size={variant === 'outline' ? 'md' : 'lg'}
        color={variant === 'floating' ? 'textInverse' : 'text'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    width: sizes.control,
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  floating: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.row,
    height: sizes.row,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
