import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { joinStyles, spacing } from '../../../theme';

interface ScrollContentProps {
  isForm?: boolean;
}

export function ScrollContent({ isForm, children }: PropsWithChildren<ScrollContentProps>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={joinStyles(styles, 'content', isForm && 'form')}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  form: { gap: spacing.lg },
});
