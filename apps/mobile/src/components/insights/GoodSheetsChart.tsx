import { formatInteger, type FormatCount } from '@print-studio/journal';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatCount } from '../../lib/formatText';
import { getFormatPluralLabel } from '../../lib/labels';
import { colors, layout, radii, spacing } from '../../theme';
import { AppText, Card, HintText, SplitRow } from '../ui';

interface GoodSheetsChartProps {
  /** Largest first. */
  counts: readonly FormatCount[];
  total: number;
}

const LABEL_WIDTH = 76;
const BAR_HEIGHT = 26;
// Leaves room for the figure after the longest bar.
const MAX_BAR_PERCENT = 72;

export function GoodSheetsChart({ counts, total }: GoodSheetsChartProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const toBarPercent = scaleLinear([0, counts[0]?.count ?? 0], [0, MAX_BAR_PERCENT / Math.max(1, fontScale)]);

  return (
    <Card style={layout.stack}>
      <SplitRow minContentWidth={190} trailing={<HintText>{formatInteger(total)}</HintText>}>
        <AppText role="heading" variant="section">
          Good sheets by format
        </AppText>
      </SplitRow>
      {counts.map(({ format, count }) => (
        <View
          key={format}
          accessible
          role="img"
          aria-label={`${getFormatPluralLabel(format)}: ${formatCount(count, 'good sheet')}`}
          style={layout.tightRow}
        >
          <HintText style={{ width: LABEL_WIDTH * fontScale }}>{getFormatPluralLabel(format)}</HintText>
          <View style={[layout.fill, layout.tightRow]}>
            <View style={[styles.bar, { width: `${toBarPercent(count)}%` }]}>
              <Svg width="100%" height={BAR_HEIGHT}>
                <Rect width="100%" height={BAR_HEIGHT} rx={radii.tag} fill={colors.primary} />
                <Rect width="50%" height={BAR_HEIGHT} fill={colors.primary} />
              </Svg>
            </View>
            <AppText variant="secondaryStrong">{formatInteger(count)}</AppText>
          </View>
        </View>
      ))}
      <HintText isSmall>
        {counts.length > 0
          ? 'Finished sheets: those that came through the last layer.'
          : 'No sheet came through its last layer in this period.'}
      </HintText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: spacing.xxs },
});
