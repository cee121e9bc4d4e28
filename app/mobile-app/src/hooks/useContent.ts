import { useStore } from 'zustand';
import type { Venue } from '@rambla/core';
import type { ContentState } from '@/stores/content.store';
import { getVenuesById } from '@/stores/venueIndexes';
import { useStores } from './useAppContext';

export function useContent<Selection>(selector: (state: ContentState) => Selection): Selection {
  return useStore(useStores().content, selector);
}

export function useVenuesById(): ReadonlyMap<string, Venue> {
  return useContent((state) => getVenuesById(state.venues));
}

/** Undefined for a venue that is no longer listed, and until the content has loaded. */
export function useVenue(venueId: string | undefined): Venue | undefined {
  return useContent((state) =>
    venueId === undefined ? undefined : getVenuesById(state.venues).get(venueId),
  );
}
