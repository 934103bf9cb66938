import type { CalendarEventKind } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { EVENT_STYLES } from './eventStyles';

interface EventDotProps {
  kind: CalendarEventKind;
  isOnDark?: boolean;
}

/** Each kind has its own shape, so that colour is not the only signal. */
export function EventDot({ kind, isOnDark }: EventDotProps): ReactNode {
  const color = colors[isOnDark ? 'textInverse' : EVENT_STYLES[kind].color];
  return (
    <View
      style={[styles[kind], kind === 'dryingEnd' ? { borderColor: color } : { backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  printDate: { width: 7, height: 7, borderRadius: radii.pill },
  dryingEnd: { width: 8, height: 8, borderRadius: radii.pill, borderWidth: 2 },
  overdue: { width: 6, height: 6, transform: [{ rotate: '45deg' }] },
});
