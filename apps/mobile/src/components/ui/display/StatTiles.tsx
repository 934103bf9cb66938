import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, tints, type Tone } from '../../../theme';
import { AppText } from './AppText';

interface Stat {
  label: string;
  value: string | number;
  tone: Tone;
}

interface StatTilesProps {
  stats: Stat[];
}

const FOUR_COLUMN_MIN_WIDTH = 360;
const FOUR_COLUMN_MAX_DIGITS = 4;

export function StatTiles({ stats }: StatTilesProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isWideScreen = width / fontScale >= FOUR_COLUMN_MIN_WIDTH;
  const fitsOneRow =
    stats.length <= 4 && stats.every(({ value }) => String(value).length <= FOUR_COLUMN_MAX_DIGITS);
  const wideScreenBasis = fitsOneRow ? '20%' : '30%';

  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[
            styles.tile,
            { backgroundColor: tints[tone], flexBasis: isWideScreen ? wideScreenBasis : '40%' },
          ]}
        >
          <AppText variant="title" color={tone} isCentered>
            {value}
          </AppText>
          <AppText variant="captionStrong" color={tone} isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.md, borderRadius: radii.card },
});
