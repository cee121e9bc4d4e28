import * as z from 'zod';
import { VENUE_CATEGORIES, type Venue } from '../content';

export const VENUE_PAGE_SIZE = 100;

export const VENUE_DETAILS = ['hours', 'photo', 'threeWordAddress'] as const;
export type VenueDetail = (typeof VENUE_DETAILS)[number];

export function isVenueDetailMissing(venue: Venue, detail: VenueDetail): boolean {
  if (detail === 'hours') return venue.openingHours.length === 0;
  return !(detail === 'photo' ? venue.photoUrl : venue.threeWordAddress);
}

export function countStopsWithMissingVenue(
  trail: { stops: readonly { venueId?: string }[] },
  existingVenueIds: Pick<ReadonlySet<string>, 'has'>,
): number {
  return trail.stops.filter(({ venueId }) => venueId && !existingVenueIds.has(venueId)).length;
}

/** The query of `GET /admin/api/venues` and of the page's URL. An invalid value is ignored. */
export const venueQuerySchema = z.object({
  search: z.string().catch(''),
  category: z.enum(VENUE_CATEGORIES).optional().catch(undefined),
  district: z.string().optional().catch(undefined),
  missing: z.enum(VENUE_DETAILS).optional().catch(undefined),
  /** Without it, the order is by search rank, then name. */
  sort: z.enum(['name', 'street', 'updatedAt']).optional().catch(undefined),
  direction: z.enum(['asc', 'desc']).catch('asc'),
  page: z.coerce.number().int().min(1).catch(1),
});
export type VenueQuery = z.infer<typeof venueQuerySchema>;
