import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tints, type Tone } from '../../../theme';

interface TintedCardProps {
  tone: Tone;
}

export function TintedCard({ tone, children }: PropsWithChildren<TintedCardProps>): ReactNode {
  return <View style={[styles.card, { backgroundColor: tints[tone] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
