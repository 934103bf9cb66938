import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppMark } from './AppMark';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { IconName } from './svgIcons';

interface EmptyStateProps {
  /** The app's mark is shown when this is omitted. */
  icon?: IconName;
  title: string;
  message: string;
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} size="hero" /> : <AppMark />}
      <AppText role="heading" variant={icon ? 'section' : 'title'} isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  message: { marginBottom: spacing.xs },
});
