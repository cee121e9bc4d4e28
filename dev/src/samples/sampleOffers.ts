import type { Offer, Venue } from '@rambla/core';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { OFFER_TEMPLATES } from './sampleOffers.templates';

const SAMPLE_NOTICE = 'This is a sample offer: the venue has not made it.';
const MS_PER_DAY = 86_400_000;

/** Days from today to the first and the last valid day. The offers cycle through these. */
const VALIDITY_PERIODS = [
  [-6, 12],
  [-3, 0],
  [-20, 30],
  [-1, 6],
  [-9, 1],
  [0, 21],
  [-14, 60],
  [-2, 3],
  [-5, 45],
  [-7, 9],
  [-4, 16],
] as const;

/** The last offers are not visible, so that the back office has one in every state. */
const HIDDEN_OFFER_STATES = [
  { period: [3, 17], active: true },
  { period: [-30, -2], active: true },
  { period: [-5, 20], active: false },
] as const;

function getCityMidnight(now: Date, dayOffset: number, timeZone: string): string {
  const day = new Date(now.getTime() + dayOffset * MS_PER_DAY);
  const date = formatInTimeZone(day, timeZone, 'yyyy-MM-dd');
  return fromZonedTime(`${date}T00:00:00`, timeZone).toISOString();
}

/** Gives each template to a venue of its subcategory. The ids and venues do not depend on `now`. */
export function createSampleOffers(venues: readonly Venue[], now: Date, timeZone: string): Offer[] {
  return OFFER_TEMPLATES.flatMap(([subcategory, title, terms], index) => {
    const candidates = venues.filter((venue) => venue.subcategory === subcategory);
    const venue = candidates[index % candidates.length];
    if (!venue) return [];
    const hiddenState = HIDDEN_OFFER_STATES[OFFER_TEMPLATES.length - 1 - index];
    const [firstDay, lastDay] =
      hiddenState?.period ?? VALIDITY_PERIODS[index % VALIDITY_PERIODS.length]!;
    return {
      id: `sample-offer-${index + 1}`,
      venueId: venue.id,
      title,
      terms: `${terms}\n\n${SAMPLE_NOTICE}`,
      startsAt: getCityMidnight(now, firstDay, timeZone),
      endsAt: getCityMidnight(now, lastDay + 1, timeZone),
      active: hiddenState?.active ?? true,
    };
  });
}
