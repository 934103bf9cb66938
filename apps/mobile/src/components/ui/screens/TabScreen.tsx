import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, spacing } from '../../../theme';
import { AppText } from '../display/AppText';
import { HintText } from '../display/HintText';
import { ScreenFrame } from './ScreenFrame';

interface TabScreenProps {
  title: string;
  /** Shown above the title. */
  caption?: string;
  action?: ReactNode;
  /** Stays in place below the title while the content scrolls. */
  toolbar?: ReactNode;
}

export function TabScreen({
  title,
  caption,
  action,
  toolbar,
  children,
}: PropsWithChildren<TabScreenProps>): ReactNode {
  return (
    <ScreenFrame isAboveTabBar>
      <View style={styles.header}>
        <View style={[layout.row, styles.titleRow]}>
          <View style={layout.fill}>
            {caption ? <HintText>{caption}</HintText> : null}
            <AppText role="heading" variant="page">
              {title}
            </AppText>
          </View>
          {action}
        </View>
        {toolbar}
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titleRow: { minHeight: sizes.touchTarget },
});
