import type { Toast } from '@/stores/toast.store';
import { useStores } from './useAppContext';

/** Returns the function that shows a short message above the tab bar. */
export function useToast(): (toast: Toast) => void {
  return useStores().toast.getState().showToast;
}
