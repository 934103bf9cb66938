import type { ReactNode } from 'react';
import { Icon, type IconProps } from './Icon';
import type { SymbolName } from './sfSymbols';

/** SVG on every platform but iOS, which has its own file. */
export function SymbolIcon(props: IconProps<SymbolName>): ReactNode {
  return <Icon {...props} />;
}
