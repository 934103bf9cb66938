import type { Href } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../../lib/navigation';
import { layout, spacing } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

export interface StackScreenProps {
  title?: string;
  /** Where Back leads when the screen was opened directly. */
  parentHref: Href;
  actions?: ReactNode;
  footer?: ReactNode;
  isForm?: boolean;
}

export function StackScreen({
  title,
  parentHref,
  actions,
  footer,
  isForm,
  children,
}: PropsWithChildren<StackScreenProps>): ReactNode {
  return (
    <ScreenFrame footer={footer}>
      <View style={styles.header}>
        <IconButton icon="back" label="Back" onPress={() => goBack(parentHref)} />
        <View style={layout.fill}>
          {title ? (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      <ScrollContent isForm={isForm}>{children}</ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
});
