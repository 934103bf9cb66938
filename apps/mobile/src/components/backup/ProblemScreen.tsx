import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExclusiveAction } from '../../lib/useExclusiveAction';
import { spacing } from '../../theme';
import { Button, EmptyState, ScreenFrame, ScrollContent } from '../ui';

interface ProblemScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  onExportRawFile: () => Promise<void>;
}

/** Shown in place of the app. It always offers a way to get the stored file out. */
export function ProblemScreen({
  title,
  message,
  onRetry,
  onExportRawFile,
  children,
}: PropsWithChildren<ProblemScreenProps>): ReactNode {
  const exportFlow = useExclusiveAction(onExportRawFile);
  return (
    <ScreenFrame>
      <ScrollContent>
        <View style={styles.content}>
          <EmptyState icon="warning" title={title} message={message} />
          <Button label="Try again" onPress={onRetry} />
          <Button variant="outline" icon="export" label="Export raw file" onPress={exportFlow.runAction} />
          {children}
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
