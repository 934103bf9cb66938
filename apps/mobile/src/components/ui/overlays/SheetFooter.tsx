import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, sizes, spacing } from '../../../theme';

// The library takes a footer component, and a new component on each render would remount the button.
export const SheetFooterContext = createContext<ReactNode>(null);

/** Calculated, not measured: the library ignores a content height that changes while the sheet is opening. */
export function useSheetFooterHeight(): number {
  const { fontScale } = useWindowDimensions();
  return spacing.sm + sizes.button * Math.max(1, fontScale) + spacing.md;
}

export function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const button = useContext(SheetFooterContext);
  const insets = useSafeAreaInsets();
  if (!button) return null;
  return (
    <BottomSheetFooter {...props} style={styles.footer}>
      <View style={[layout.contentColumn, styles.content, { marginBottom: insets.bottom }]}>{button}</View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.page },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
