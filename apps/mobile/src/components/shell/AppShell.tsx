import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../stores';
import { OverlayProvider, Toast } from '../ui';

/** Stacks the screens, then sheets and dialogs, then the toast. The splash screen stays until this mounts. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const { toastStore } = useStores();
  const message = useStore(toastStore, (state) => state.message);

  useEffect(() => hideSplashScreen(), []);

  return (
    <>
      <OverlayProvider>{children}</OverlayProvider>
      {message && <Toast message={message} onHide={toastStore.getState().hideToast} />}
    </>
  );
}
