import { isOfferVisible } from '../offers';
import type { OfferListItem } from './editing.types';

const ENDING_SOON_MS = 7 * 24 * 60 * 60 * 1000;

/** A `hidden` offer would be live or scheduled if its venue were not deleted. */
export type OfferState = 'draft' | 'scheduled' | 'live' | 'ended' | 'hidden';

type ListedOffer = Pick<OfferListItem, 'data' | 'venueName'>;

export function getOfferState({ data: offer, venueName }: ListedOffer, now: Date): OfferState {
  if (!offer.active) return 'draft';
  if (Date.parse(offer.endsAt) <= now.getTime()) return 'ended';
  if (venueName === undefined) return 'hidden';
  return isOfferVisible(offer, now) ? 'live' : 'scheduled';
}

/** Whether the offer is live and ends within seven days. */
export function isOfferEndingSoon(item: ListedOffer, now: Date): boolean {
  const remainingMs = Date.parse(item.data.endsAt) - now.getTime();
  return getOfferState(item, now) === 'live' && remainingMs <= ENDING_SOON_MS;
}
