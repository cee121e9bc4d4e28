import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { Offer, Venue } from '../../content';
import {
  formatOfferValidity,
  getOfferExpiry,
  getOfferListings,
  isOfferVisible,
  sortOfferListings,
} from '..';

const TIME_ZONE = 'America/Montevideo';
const now = new Date('2026-06-15T12:00:00-03:00');
const offer: Offer = {
  id: 'offer',
  venueId: 'venue',
  title: 'Two for one',
  terms: 'Weekdays only.',
  startsAt: '2026-06-01T00:00:00-03:00',
  endsAt: '2026-07-01T00:00:00-03:00',
  active: true,
};

function createListing(title: string, lat = 0) {
  return { offer: { ...offer, title }, venue: { id: title, name: 'Venue', lat, lng: 0 } as Venue };
}

describe('isOfferVisible', () => {
  it.each([
    ['just before startsAt', '2026-05-31T23:59:59-03:00', false],
    ['at startsAt', offer.startsAt, true],
    ['just before endsAt', '2026-06-30T23:59:59-03:00', true],
    ['at endsAt', offer.endsAt, false],
  ])('%s', (_name, instant, expected) => {
    expect(isOfferVisible(offer, new Date(instant))).toBe(expected);
  });

  it('is false for an inactive offer', () => {
    expect(isOfferVisible({ ...offer, active: false }, now)).toBe(false);
  });
});

describe('getOfferListings', () => {
  it('pairs an offer with its venue', () => {
    const venue = { id: 'venue' } as Venue;
    expect(getOfferListings([offer], new Map([['venue', venue]]))).toEqual([{ offer, venue }]);
  });

  it('omits an offer whose venue no longer exists', () => {
    expect(getOfferListings([offer], new Map())).toEqual([]);
  });
});

describe('sortOfferListings', () => {
  const listings = [
    createListing('Zumo', 1),
    createListing('barato', 2),
    createListing('Ñoquis', 3),
  ];

  it('sorts nearest first', () => {
    const sorted = sortOfferListings(listings, { lat: 2.9, lng: 0 });
    expect(sorted.map(({ offer }) => offer.title)).toEqual(['Ñoquis', 'barato', 'Zumo']);
  });

  it('sorts by title, ignoring case and accents, without an origin', () => {
    const sorted = sortOfferListings(listings, null);
    expect(sorted.map(({ offer }) => offer.title)).toEqual(['barato', 'Ñoquis', 'Zumo']);
  });
});

describe('getOfferExpiry', () => {
  it('labels an end on 1 July at 00:00 as 30 June', () => {
    expect(getOfferExpiry(offer, '2026-06-15', TIME_ZONE).lastDayLabel).toBe('30 June');
  });

  it('counts days in city time', () => {
    expect(getOfferExpiry(offer, '2026-06-29', TIME_ZONE).remainingDayCount).toBe(1);
  });

  it('includes the year when it is not the current one', () => {
    const expiry = getOfferExpiry({ endsAt: '2027-07-01T00:00:00-03:00' }, '2026-06-15', TIME_ZONE);
    expect(expiry.lastDayLabel).toBe('30 June 2027');
  });
});

describe('formatOfferValidity', () => {
  it('shows whole days without a time', () => {
    expect(formatOfferValidity(offer, TIME_ZONE)).toEqual({
      from: 'Mon 1 June 2026',
      until: 'Tue 30 June 2026',
    });
  });

  it("shows no time at a city midnight that the device's daylight saving skips", () => {
    vi.stubEnv('TZ', 'America/Santiago');
    onTestFinished(() => void vi.unstubAllEnvs());
    const validity = formatOfferValidity({ ...offer, endsAt: '2026-09-06T03:00:00Z' }, TIME_ZONE);
    expect(validity.until).toBe('Sat 5 September 2026');
  });

  it('shows the time of an end during the day', () => {
    const validity = formatOfferValidity({ ...offer, endsAt: '2026-06-30T21:00:00Z' }, TIME_ZONE);
    expect(validity.until).toBe('Tue 30 June 2026, 18:00');
  });
});
