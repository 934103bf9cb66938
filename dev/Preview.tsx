import { App } from '@print-studio/mobile/App';
import { EmptyState } from '@print-studio/mobile/src/components/ui';
import type { Services } from '@print-studio/mobile/src/lib/services';
import { colors, fontAssets, joinStyles, shadows } from '@print-studio/mobile/src/theme';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { acquireTabLock } from './browser/tabLock';

interface PreviewProps {
  services: Services;
  lockName: string;
  /** Runs once this tab holds the lock, before the app opens the journal. */
  prepareFiles?: (services: Services) => Promise<void>;
}

const PHONE_WIDTH = 420;
const MAX_TABLET_WIDTH = 900;

export function Preview({ services, lockName, prepareFiles }: PreviewProps): ReactNode {
  const [status, setStatus] = useState<'starting' | 'blocked' | 'ready'>('starting');
  const { width } = useWindowDimensions();
  useFonts(fontAssets);

  useEffect(() => {
    void acquireTabLock(lockName, () => setStatus('blocked'))
      .then(() => prepareFiles?.(services))
      .then(() => setStatus('ready'));
  }, [lockName, prepareFiles, services]);

  return (
    <View style={styles.window}>
      <View style={joinStyles(styles, 'device', width > MAX_TABLET_WIDTH && 'phoneColumn')}>
        {status === 'ready' && <App services={services} />}
        {status === 'blocked' && (
          <EmptyState
            title="Open in another tab"
            message="Only one tab can write to the journal. Close the other one, and this tab takes over."
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  device: {
    flex: 1,
    width: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  phoneColumn: { maxWidth: PHONE_WIDTH, boxShadow: shadows.overlay },
});
