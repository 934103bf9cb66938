import { calculateWeighOut, getComponentShares, type InkComponent } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatPercent } from '../../lib/formatText';
import { colors, layout, spacing } from '../../theme';
import { AppText, Card, HintText, SplitRow } from '../ui';

interface WeighOutTableProps {
  components: readonly InkComponent[];
  /** `undefined` while the typed batch weight is invalid. */
  batchGrams: number | undefined;
}

const PARTS_COLUMN_WIDTH = 36;
const GRAMS_COLUMN_WIDTH = 60;
const MAX_COLUMN_SCALE = 1.5;

export function WeighOutTable({ components, batchGrams }: WeighOutTableProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnScale = Math.min(fontScale, MAX_COLUMN_SCALE);
  const partsStyle = [styles.figure, { minWidth: PARTS_COLUMN_WIDTH * columnScale }];
  const gramsStyle = [styles.figure, { minWidth: GRAMS_COLUMN_WIDTH * columnScale }];
  const shares = getComponentShares(components);
  const weighOut = batchGrams === undefined ? undefined : calculateWeighOut(components, batchGrams);

  function renderRow({ name, parts }: InkComponent, index: number): ReactNode {
    const share = formatPercent(shares[index], 2);
    const grams = weighOut?.rows[index]?.grams.toFixed(weighOut.decimalPlaces) ?? '—';
    const scaleReading = weighOut?.rows[index]?.scaleReading.toFixed(weighOut.decimalPlaces) ?? '—';
    const figures = (
      <View style={[layout.tightRow, layout.alignEnd]}>
        <AppText color="textSecondary" style={partsStyle}>
          {parts}
        </AppText>
        <AppText variant="bodyStrong" style={gramsStyle}>
          {grams}
        </AppText>
        <AppText color="textSecondary" style={gramsStyle}>
          {scaleReading}
        </AppText>
      </View>
    );
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={`${name}: ${parts} parts, ${share}, ${grams} grams, scale reads ${scaleReading}`}
        style={styles.row}
      >
        <SplitRow minContentWidth={100} trailing={figures}>
          <AppText>{name}</AppText>
          <HintText isSmall>{share}</HintText>
        </SplitRow>
      </View>
    );
  }

  const figureHeadings = (
    <View style={[layout.tightRow, layout.alignEnd]}>
      {['Parts', 'Grams', 'On scale'].map((heading) => (
        <AppText
          key={heading}
          variant="captionStrong"
          color="textSecondary"
          style={heading === 'Parts' ? partsStyle : gramsStyle}
        >
          {heading}
        </AppText>
      ))}
    </View>
  );

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.headings}>
        <SplitRow minContentWidth={70} trailing={figureHeadings}>
          <AppText variant="captionStrong" color="textSecondary">
            Component
          </AppText>
        </SplitRow>
      </View>
      {components.map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  headings: { paddingBottom: spacing.sm },
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
