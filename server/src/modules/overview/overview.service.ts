import {
  getOfferState,
  isOfferEndingSoon,
  venueQuerySchema,
  type Overview,
  type VenueDetail,
} from '@rambla/core';
import type { Pool } from '../../database/pool';
import { listRecords } from '../content/records.repository';
import { listOffers, listTrails } from '../editing/editing.service';
import { countMatchingVenues } from '../editing/venueList.repository';

function countByState(records: { isDraft: boolean }[]): { published: number; drafts: number } {
  const drafts = records.filter(({ isDraft }) => isDraft).length;
  return { published: records.length - drafts, drafts };
}

/** Counts the lists that the figures link to, so that a figure and its list can't disagree. */
export async function getOverview(pool: Pool, now: Date): Promise<Overview> {
  const countVenues = (missing?: VenueDetail): Promise<number> =>
    countMatchingVenues(pool, venueQuerySchema.parse({ missing }));
  const [offers, trails, hunts] = await Promise.all([
    listOffers(pool),
    listTrails(pool),
    listRecords(pool, 'hunts'),
  ]);

  return {
    venues: {
      total: await countVenues(),
      missing: {
        hours: await countVenues('hours'),
        photo: await countVenues('photo'),
        threeWordAddress: await countVenues('threeWordAddress'),
      },
    },
    offers: {
      live: offers.filter((offer) => getOfferState(offer, now) === 'live').length,
      endingSoon: offers.filter((offer) => isOfferEndingSoon(offer, now)).length,
    },
    trails: {
      ...countByState(trails),
      stopsWithMissingVenue: trails.reduce((sum, trail) => sum + trail.missingVenueCount, 0),
    },
    hunts: countByState(hunts),
  };
}
