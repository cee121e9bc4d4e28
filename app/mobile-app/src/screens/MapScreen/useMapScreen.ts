import { useCallback, useEffect, useMemo, useState } from 'react';
import { getBounds, getDistanceMeters, type Venue } from '@rambla/core';
import type { CameraTarget } from '@/components/map/camera';
import { useLocation, type UserLocation } from '@/hooks/useLocation';
import { NO_FILTERS, useMapVenues, type MapFilters, type MapVenue } from '@/hooks/useMapVenues';
import { BUILDING_ZOOM, useMapTarget } from './useMapTarget';

/** Venues this close together can still be one cluster at the highest zoom. */
const SAME_BUILDING_METERS = 30;

function isInOneBuilding(venues: readonly Venue[]): boolean {
  const { west, south, east, north } = getBounds(venues);
  const diagonalMeters = getDistanceMeters({ lat: south, lng: west }, { lat: north, lng: east });
  return diagonalMeters <= SAME_BUILDING_METERS;
}

interface MapScreenState {
  location: UserLocation;
  filters: MapFilters;
  setFilters: (filters: MapFilters) => void;
  mapVenues: MapVenue[];
  selection: MapVenue | undefined;
  listedVenues: Venue[];
  target: CameraTarget;
  isWaitingForUser: boolean;
  selectVenue: (venue: Venue) => void;
  openCluster: (venues: Venue[]) => void;
  clearSelection: () => void;
  locateUser: () => void;
}

/**
 * `linkedVenue` comes from "Show on map"; `onLinkHandled` lets the same link work again.
 * `cardInset` is the distance from the bottom of the screen to the top of the venue card.
 */
export function useMapScreen(
  linkedVenue: Venue | undefined,
  onLinkHandled: () => void,
  cardInset: number,
): MapScreenState {
  const location = useLocation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedVenueId, setSelectedVenueId] = useState<string>();
  const [listedVenues, setListedVenues] = useState<Venue[]>([]);
  const mapVenues = useMapVenues(filters);
  const selection = useMemo(
    () =>
      selectedVenueId ? mapVenues.find(({ venue }) => venue.id === selectedVenueId) : undefined,
    [mapVenues, selectedVenueId],
  );
  const {
    target,
    showPoints,
    showVenuePoint,
    uncoverPoint,
    showUser,
    isWaitingForUser,
    stopWaitingForUser,
  } = useMapTarget(location.fix, cardInset);

  useEffect(() => {
    if (!linkedVenue) return;
    setFilters(NO_FILTERS);
    setSelectedVenueId(linkedVenue.id);
    showVenuePoint(linkedVenue);
    onLinkHandled();
  }, [linkedVenue, showVenuePoint, onLinkHandled]);

  const selectVenue = useCallback(
    (venue: Venue) => {
      setSelectedVenueId(venue.id);
      uncoverPoint(venue);
    },
    [uncoverPoint],
  );

  const openCluster = useCallback(
    (venues: Venue[]) => {
      setSelectedVenueId(undefined);
      if (isInOneBuilding(venues)) setListedVenues(venues);
      else showPoints(venues, BUILDING_ZOOM);
    },
    [showPoints],
  );

  const clearSelection = useCallback(() => {
    setSelectedVenueId(undefined);
    setListedVenues([]);
    stopWaitingForUser();
  }, [stopWaitingForUser]);

  const locateUser = (): void => {
    setSelectedVenueId(undefined);
    if (location.status === 'notAsked') location.requestAccess();
    showUser();
  };

  return {
    location,
    filters,
    setFilters,
    mapVenues,
    selection,
    listedVenues,
    target,
    isWaitingForUser,
    selectVenue,
    openCluster,
    clearSelection,
    locateUser,
  };
}
