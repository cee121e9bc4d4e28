import { useStore } from 'zustand';
import type { AccountState } from '@/stores/account.store';
import { useStores } from './useAppContext';

export function useAccount<Selection>(selector: (state: AccountState) => Selection): Selection {
  return useStore(useStores().account, selector);
}
