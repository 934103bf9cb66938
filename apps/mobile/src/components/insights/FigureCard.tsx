import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Card, HintText } from '../ui';

interface FigureCardProps {
  label: string;
  value: string;
  /** Says what was counted. */
  caption: string;
  footnote?: string;
}

const MIN_WIDTH = 130;

export function FigureCard({ label, value, caption, footnote }: FigureCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}>
      <View accessible role="group" aria-label={`${label}: ${value}`}>
        <AppText variant="display">{value}</AppText>
        <AppText variant="secondaryStrong">{label}</AppText>
      </View>
      <HintText isSmall>{caption}</HintText>
      {footnote ? <HintText isSmall>{footnote}</HintText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
