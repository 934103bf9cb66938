import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, joinStyles, radii, type Tone } from '../../../theme';

interface ProgressBarProps {
  /** Values above 1 fill the bar. */
  fraction: number;
  tone?: Tone;
  isThick?: boolean;
}

/** Hidden from screen readers: the same figure always stands beside it as text. */
export function ProgressBar({ fraction, tone = 'primary', isThick }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden style={joinStyles(styles, 'track', isThick && 'thick')}>
      <View
        style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[tone] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.sunken, overflow: 'hidden' },
  thick: { height: 10 },
  fill: { height: '100%', borderRadius: radii.pill },
});
