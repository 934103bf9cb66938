import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../../lib/useAndroidBack';
import { colors, layout, radii, shadows, sizes, spacing } from '../../../theme';
import { AppText } from '../display/AppText';
import { SlideIn } from './SlideIn';

interface DialogProps {
  title: string;
  message?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  onDismiss: () => void;
}

export function Dialog({
  title,
  message,
  illustration,
  onDismiss,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const insets = useSafeAreaInsets();
  useAndroidBack(onDismiss);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerStyle={[layout.grow, layout.centered, styles.margin]}
      >
        <SlideIn style={styles.frame}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={styles.dialog}
          >
            {illustration}
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary" isCentered>
                {message}
              </AppText>
            ) : null}
            {children}
          </View>
        </SlideIn>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  margin: { padding: spacing.lg },
  frame: { width: '100%', maxWidth: sizes.dialogWidth },
  dialog: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
    boxShadow: shadows.overlay,
  },
});
