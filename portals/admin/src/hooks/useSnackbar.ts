import { createContext, useContext } from 'react';

export interface SnackbarAction {
  label: string;
  onClick: () => void;
}

export type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | undefined>(undefined);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires an enclosing SnackbarProvider');
  return showSnackbar;
}
