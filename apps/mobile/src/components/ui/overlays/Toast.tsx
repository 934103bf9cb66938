import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastMessage } from '../../../stores/toastStore';
import { colors, joinStyles, layout, radii, shadows, sizes, spacing } from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { SlideIn } from './SlideIn';

interface ToastProps {
  message: ToastMessage;
  onHide: () => void;
}

// Clears the tab bar, a footer and a sheet's Save button.
const BOTTOM_CLEARANCE = sizes.row + spacing.xxl;

function getVisibleDurationMs({ isError, onUndo }: ToastMessage): number {
  if (onUndo) return 8_000;
  return isError ? 5_000 : 2_000;
}

export function Toast({ message, onHide }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(onHide, getVisibleDurationMs(message));
    return () => clearTimeout(timeout);
  }, [message, onHide]);

  function handleUndo(): void {
    onHide();
    message.onUndo?.();
  }

  return (
    <SlideIn
      style={[
        joinStyles(styles, 'container', !message.onUndo && 'passThrough'),
        { bottom: keyboardHeight + insets.bottom + BOTTOM_CLEARANCE },
      ]}
    >
      <View
        style={[layout.row, layout.contentColumn, joinStyles(styles, 'toast', message.isError && 'error')]}
      >
        <Icon name={message.isError ? 'warning' : 'check'} color="textInverse" />
        <AppText role="alert" color="textInverse" style={styles.text}>
          {message.text}
        </AppText>
        {message.onUndo && (
          <Touchable onPress={handleUndo} style={layout.centered}>
            <AppText variant="bodyStrong" color="textInverse">
              Undo
            </AppText>
          </Touchable>
        )}
      </View>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passThrough: { pointerEvents: 'none' },
  toast: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  error: { backgroundColor: colors.warning },
  text: { flex: 1, paddingVertical: spacing.md },
});
