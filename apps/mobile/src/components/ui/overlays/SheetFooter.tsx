import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, spacing } from '../../../theme';

// The library takes a footer component, and a new component on each render would remount the button.
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const content = useContext(SheetFooterContext);
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props} style={styles.footer}>
      <View style={[layout.contentColumn, styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
        {content}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.page },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
