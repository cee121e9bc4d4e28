import { createContext, useContext } from 'react';
import type { AppServices } from '@/services/services.types';
import type { AppStores } from '@/stores/createAppStores';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no value: render this component inside <App>');
  return context;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}
