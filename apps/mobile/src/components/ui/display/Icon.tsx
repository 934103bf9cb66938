import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, iconSizes, type ColorName } from '../../../theme';
import { SVG_ICONS, type IconName } from './svgIcons';

export interface IconProps<Name extends IconName = IconName> {
  name: Name;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const SvgIcon = SVG_ICONS[name];
  return (
    <View aria-hidden>
      <SvgIcon size={iconSizes[size]} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
}
