import type { LoadOptions } from '@print-studio/storage';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ProblemScreen, RecoveryScreen } from '../src/components/backup';
import { AppShell, RootStack } from '../src/components/shell';
import { useBackupActions, useJournalActions, useStores } from '../src/stores';
import { fontAssets } from '../src/theme';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { exportRawFile } = useBackupActions();
  return (
    <AppShell>
      <ProblemScreen
        title="Something went wrong"
        message="This screen couldn't be shown. Your journal is still on this phone, as you last saved it."
        onRetry={retry}
        onExportRawFile={exportRawFile}
      />
    </AppShell>
  );
}

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { journalStore } = useStores();
  const loadStatus = useStore(journalStore, (state) => state.loadStatus);
  const backupActions = useBackupActions();
  const { showToast } = useJournalActions();

  async function retryLoad(options?: LoadOptions): Promise<void> {
    await journalStore.getState().loadJournal(options);
    if (journalStore.getState().loadStatus !== 'loaded')
      showToast({ text: "It still can't be opened", isError: true });
  }

  // After a font error the system font is used, so that the journal stays reachable.
  if (loadStatus === 'loading' || (!areFontsLoaded && !fontError)) return null;
  return (
    <AppShell>
      {loadStatus === 'loaded' ? (
        <RootStack />
      ) : (
        <RecoveryScreen failure={loadStatus} actions={backupActions} onLoad={retryLoad} />
      )}
    </AppShell>
  );
}
