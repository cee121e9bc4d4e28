import { useMemo } from 'react';
import {
  filterVenues,
  getVenueStatus,
  type Venue,
  type VenueCategory,
  type VenueStatus,
} from '@rambla/core';
import { useCityTime } from './useCityTime';
import { useContent } from './useContent';

export interface MapFilters {
  /** Empty selects every category. */
  categories: readonly VenueCategory[];
  isOpenNow: boolean;
}

export const NO_FILTERS: MapFilters = { categories: [], isOpenNow: false };

export function countActiveFilters({ categories, isOpenNow }: MapFilters): number {
  return categories.length + Number(isOpenNow);
}

export interface MapVenue {
  venue: Venue;
  status: VenueStatus;
}

export function countOpenVenues(mapVenues: readonly MapVenue[]): number {
  return mapVenues.filter(({ status }) => status === 'open').length;
}

/** The result keeps its identity until the venues, the filters or a status change. */
export function useMapVenues({ categories, isOpenNow }: MapFilters): MapVenue[] {
  const allVenues = useContent((state) => state.venues);
  const cityTime = useCityTime();
  const venues = useMemo(() => filterVenues(allVenues, { categories }), [allVenues, categories]);
  // A string compares by value, so a minute that changes no status invalidates nothing below.
  const joinedStatuses = useMemo(
    () => venues.map((venue) => getVenueStatus(venue, cityTime)).join(),
    [venues, cityTime],
  );
  return useMemo(() => {
    const statuses = joinedStatuses.split(',') as VenueStatus[];
    const mapVenues = venues.map((venue, index) => ({
      venue,
      status: statuses[index] ?? 'unknown',
    }));
    return isOpenNow ? mapVenues.filter(({ status }) => status === 'open') : mapVenues;
  }, [venues, joinedStatuses, isOpenNow]);
}
