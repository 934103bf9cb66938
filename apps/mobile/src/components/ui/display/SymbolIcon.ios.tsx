import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { colors, iconSizes } from '../../../theme';
import type { IconProps } from './Icon';
import { SF_SYMBOLS, type SymbolName } from './sfSymbols';

export function SymbolIcon({ name, size = 'md', color = 'text' }: IconProps<SymbolName>): ReactNode {
  return (
    <SymbolView
      name={SF_SYMBOLS[name]}
      size={iconSizes[size]}
      tintColor={colors[color]}
      accessibilityElementsHidden
    />
  );
}
