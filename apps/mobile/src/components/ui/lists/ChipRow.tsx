import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../../theme';

export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={layout.wrap}>{children}</View>;
}
