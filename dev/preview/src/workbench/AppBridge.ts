import { useEffect } from 'react';
import { useServices, useStores, type AppContextValue } from '@/hooks/useAppContext';

declare global {
  interface Window {
    /** The running app, for the workbench around its frame. */
    appContext?: AppContextValue;
  }
}

export function AppBridge(): null {
  const services = useServices();
  const stores = useStores();
  useEffect(() => {
    window.appContext = { services, stores };
  }, [services, stores]);
  return null;
}
