import type { Offer, Venue } from '../content';
import { getDistanceMeters, type Coordinates } from '../geo';
import { compareSortKeys, normalizeSearchText } from '../search/normalizeSearchText';

export interface OfferListing {
  offer: Offer;
  venue: Venue;
}

export function isOfferVisible(offer: Offer, now: Date): boolean {
  const nowMs = now.getTime();
  return offer.active && Date.parse(offer.startsAt) <= nowMs && nowMs < Date.parse(offer.endsAt);
}

/** Pairs each offer with its venue, and omits an offer whose venue no longer exists. */
export function getOfferListings(
  offers: readonly Offer[],
  venuesById: ReadonlyMap<string, Venue>,
): OfferListing[] {
  return offers.flatMap((offer) => {
    const venue = venuesById.get(offer.venueId);
    return venue ? [{ offer, venue }] : [];
  });
}

/** Sorts nearest first, then by title. Without `origin` the order is alphabetical. */
export function sortOfferListings(
  listings: readonly OfferListing[],
  origin: Coordinates | null,
): OfferListing[] {
  return listings
    .map((listing) => ({
      listing,
      distanceMeters: origin ? getDistanceMeters(origin, listing.venue) : 0,
      sortKey: normalizeSearchText(`${listing.offer.title} ${listing.venue.name}`),
    }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters || compareSortKeys(a.sortKey, b.sortKey))
    .map(({ listing }) => listing);
}
