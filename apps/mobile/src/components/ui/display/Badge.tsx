import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tints, type Tone } from '../../../theme';
import { AppText } from './AppText';
import type { SymbolName } from './sfSymbols';
import { SymbolIcon } from './SymbolIcon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  symbol?: SymbolName;
}

export function Badge({ label, tone, symbol }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {symbol && <SymbolIcon name={symbol} size="xs" color={tone} />}
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
});
