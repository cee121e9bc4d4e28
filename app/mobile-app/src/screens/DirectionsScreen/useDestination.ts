import { formatStreetAddress, type Coordinates, type Venue } from '@rambla/core';
import { useContent, useVenue } from '@/hooks/useContent';
import { directionsStrings } from '@/i18n/directions.strings';

export interface Destination {
  name: string;
  subtitle: string;
  position: Coordinates;
  /** Absent for a trail stop that is not a venue. */
  venue?: Venue;
}

interface DestinationIds {
  venueId?: string;
  trailId?: string;
  stopId?: string;
}

/** Returns `undefined` if the content has no such venue or trail stop. */
export function useDestination({ venueId, trailId, stopId }: DestinationIds = {}):
  Destination | undefined {
  const trail = useContent((state) => state.trails.find(({ id }) => id === trailId));
  const stop = trail?.stops.find(({ id }) => id === stopId);
  const venue = useVenue(venueId ?? stop?.venueId);

  if (trail && stop) {
    const subtitle = directionsStrings.getTrailStopLabel(trail.title);
    return { name: stop.name, subtitle, position: stop, venue };
  }
  return (
    venue && { name: venue.name, subtitle: formatStreetAddress(venue), position: venue, venue }
  );
}
