import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../lib/services';
import { subscribeToForeground } from '../lib/subscribeToForeground';
import { useRequiredContext } from '../lib/useRequiredContext';
import { createAppStores, resumeAppStores, startAppStores, type AppStores } from './appStores';

const StoresContext = createContext<AppStores | undefined>(undefined);

export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createAppStores(services));

  useEffect(() => startAppStores(stores), [stores]);
  useEffect(() => subscribeToForeground(() => resumeAppStores(stores)), [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
