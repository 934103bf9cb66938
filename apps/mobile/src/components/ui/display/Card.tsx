import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { surfaces } from '../../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[surfaces.card, surfaces.padded, style]} {...viewProps} />;
}
