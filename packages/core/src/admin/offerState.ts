import type { Offer } from '../content';
import { isOfferVisible } from '../offers';

const ENDING_SOON_MS = 7 * 24 * 60 * 60 * 1000;

export type OfferState = 'draft' | 'scheduled' | 'live' | 'ended';

export function getOfferState(offer: Offer, now: Date): OfferState {
  if (!offer.active) return 'draft';
  if (isOfferVisible(offer, now)) return 'live';
  return now.getTime() < Date.parse(offer.startsAt) ? 'scheduled' : 'ended';
}

/** Whether the offer is live and ends within seven days. */
export function isOfferEndingSoon(offer: Offer, now: Date): boolean {
  return isOfferVisible(offer, now) && Date.parse(offer.endsAt) - now.getTime() <= ENDING_SOON_MS;
}
