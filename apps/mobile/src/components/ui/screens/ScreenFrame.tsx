import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, spacing } from '../../../theme';

interface ScreenFrameProps {
  /** Buttons that stay within reach of a thumb, above the home bar or the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isAboveTabBar?: boolean;
}

export function ScreenFrame({
  footer,
  isAboveTabBar,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const contentInsets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: footer || isAboveTabBar ? 0 : bottom,
  };

  return (
    // Padding on Android too: an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[layout.fill, layout.contentColumn, contentInsets]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[layout.contentColumn, styles.footerButtons]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
