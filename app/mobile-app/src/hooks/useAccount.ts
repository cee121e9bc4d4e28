import { useStore } from 'zustand';
import type { AccountState } from '@/stores/account.store';
import { useStores } from './useAppContext';

export function useAccount<Selection>(selector: (state: AccountState) => Selection): Selection {
  return useStore(useStores().account, selector);
}

/** Counts the account's changes that the server has not accepted. It is 0 for a guest. */
export function useUnsentChangeCount(): number {
  return useAccount((state) => state.pendingChangeCount + state.rejectedEntries.length);
}
