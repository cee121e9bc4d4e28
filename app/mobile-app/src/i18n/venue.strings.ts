import { formatStreetAddress, getVenueTypeLabel, type Venue } from '@rambla/core';
import { joinStatusText, type StatusText } from './status.strings';

/** Groups the digits without `Intl.NumberFormat`, whose first use is slow. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatVenueCount(count: number): string {
  return count === 1 ? '1 place' : `${formatCount(count)} places`;
}

export const venueStrings = {
  offer: 'Offer',
  missingTitle: 'No longer listed',
  missingMessage: 'This place has left the guide.',
  removeMissing: 'Remove the place that is no longer listed',
  explore: 'Explore the city',
  share: 'Share',
  shareFailed: 'We couldn’t share that. Please try again.',
  directions: 'Directions',
  addToItinerary: 'Add to itinerary',
  website: 'Website',
  getCallLabel: (phone: string): string => `Call ${phone}`,
  getDistanceAway: (distance: string): string => `${distance} away`,
  showOnMap: 'Show on map',
  threeWordHint: 'Three-word address',
  getCopyLabel: (address: string): string => `Copy the three-word address, ${address}`,
  threeWordCopied: 'Three-word address copied',
  copyFailed: 'We couldn’t copy that. Please try again.',
  hoursTitle: 'Opening hours',
  today: 'Today',
  noHoursTitle: 'We don’t have hours for this place',
  noHoursMessage: 'Check with them before you set off.',
} as const;

/** What a screen reader says for a venue's row or card. */
export function formatVenueLabel(
  venue: Venue,
  statusText: StatusText,
  distance: string | undefined,
  hasOffer: boolean,
): string {
  return [
    venue.name,
    getVenueTypeLabel(venue),
    formatStreetAddress(venue),
    joinStatusText(statusText),
    distance,
    hasOffer && venueStrings.offer,
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatThreeWordAddress(words: string): string {
  return `///${words}`;
}
