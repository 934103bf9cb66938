import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, spacing } from '../../../theme';

interface SplitRowProps {
  trailing: ReactNode;
  /** The width that `children` need at the default text size. */
  minContentWidth?: number;
}

/** Puts `trailing` beside the content, or beneath it when a narrow screen or large text leaves no room. */
export function SplitRow({
  trailing,
  minContentWidth = 96,
  children,
}: PropsWithChildren<SplitRowProps>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[layout.wrap, styles.row]}>
      <View style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
  content: { flexGrow: 1, flexShrink: 1 },
});
