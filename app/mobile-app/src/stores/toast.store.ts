import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. */
  showToast(toast: Toast): void;
  dismissToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
  }));
}
