import { useStore } from 'zustand';
import type { Venue } from '@rambla/core';
import type { ContentState } from '@/stores/content.store';
import { useStores } from './useAppContext';

export function useContent<Selection>(selector: (state: ContentState) => Selection): Selection {
  return useStore(useStores().content, selector);
}

/** Undefined for a venue that is no longer listed, and until the content has loaded. */
export function useVenue(venueId: string | undefined): Venue | undefined {
  return useContent((state) => (venueId === undefined ? undefined : state.venuesById.get(venueId)));
}
