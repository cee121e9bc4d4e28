import { useMemo } from 'react';
import {
  filterVenues,
  getVenueStatus,
  type Venue,
  type VenueCategory,
  type VenueStatus,
} from '@rambla/core';
import { useCityTimeSelector } from './useCityTime';
import { useContent } from './useContent';

export interface MapFilters {
  /** Empty selects every category. */
  categories: readonly VenueCategory[];
  isOpenNow: boolean;
}

export interface MapVenue {
  venue: Venue;
  status: VenueStatus;
}

/** The result keeps its identity until the venues, the filters or a status change. */
export function useMapVenues({ categories, isOpenNow }: MapFilters): MapVenue[] {
  const allVenues = useContent((state) => state.venues);
  const venues = useMemo(() => filterVenues(allVenues, { categories }), [allVenues, categories]);
  const statuses = useCityTimeSelector((cityTime) =>
    venues.map((venue) => getVenueStatus(venue, cityTime)),
  );
  return useMemo(
    () =>
      venues
        .map((venue, index) => ({ venue, status: statuses[index] ?? 'unknown' }))
        .filter(({ status }) => !isOpenNow || status === 'open'),
    [venues, statuses, isOpenNow],
  );
}
