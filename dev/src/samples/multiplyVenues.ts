import type { Venue } from '@rambla/core';

/** Returns `count` distinct venues: `venues`, then copies of them under numbered names and ids. */
export function multiplyVenues(venues: readonly Venue[], count: number): Venue[] {
  return Array.from({ length: count }, (_, index) => {
    const venue = venues[index % venues.length]!;
    if (index < venues.length) return venue;
    return { ...venue, id: `${venue.id}-${index}`, name: `${venue.name} ${index}` };
  });
}
