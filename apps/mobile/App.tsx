import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { routeContext } from './routeContext';
import { ServicesContext, type Services } from './src/lib/services';
import { StoresProvider } from './src/stores';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <ServicesContext value={services}>
        <StoresProvider>
          <ExpoRoot context={routeContext} />
        </StoresProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
