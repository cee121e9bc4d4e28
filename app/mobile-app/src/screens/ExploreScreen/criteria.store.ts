import { createStore, type StoreApi } from 'zustand';
import { EMPTY_CRITERIA, hasActiveCriteria, type SearchCriteria } from '@/hooks/useVenueSearch';

interface CriteriaState {
  criteria: SearchCriteria;
  updateCriteria: (changes: Partial<SearchCriteria>) => void;
  resetCriteria: () => void;
}

export type CriteriaStore = StoreApi<CriteriaState>;

/** A store, so that a keystroke renders only the search field and the results. */
export function createCriteriaStore(): CriteriaStore {
  return createStore((set) => ({
    criteria: EMPTY_CRITERIA,
    updateCriteria: (changes) => set(({ criteria }) => ({ criteria: { ...criteria, ...changes } })),
    resetCriteria: () => set({ criteria: EMPTY_CRITERIA }),
  }));
}

/** Also true for a query that is too short to have results. */
export function isSearchOpen({ criteria }: CriteriaState): boolean {
  return criteria.query !== '' || hasActiveCriteria(criteria);
}
