import { getVenueStatus, type CityTime, type VenueSchedule } from '../status';

export type ArrivalWarning = 'closesBeforeArrival' | 'closedOnArrival';

/** Returns null unless the venue is known to be closed at `arrivalTime`. */
export function getArrivalWarning(
  venue: VenueSchedule,
  departureTime: CityTime,
  arrivalTime: CityTime,
): ArrivalWarning | null {
  if (getVenueStatus(venue, arrivalTime) !== 'closed') return null;
  return getVenueStatus(venue, departureTime) === 'open'
    ? 'closesBeforeArrival'
    : 'closedOnArrival';
}
