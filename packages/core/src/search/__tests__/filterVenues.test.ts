import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toCityTime } from '../../status';
import { filterVenues, findNearestVenues, sortVenuesByDistance } from '..';
import { createVenue } from './createVenue';

const MONDAY_MORNING = toCityTime(new Date('2026-06-01T10:00:00Z'), 'UTC');
const MONDAY_HOURS = [{ day: 1, opens: '09:00', closes: '17:00' }];

describe('filterVenues', () => {
  it('leaves closed and unknown venues out of "open"', () => {
    const openVenue = createVenue({ openingHours: MONDAY_HOURS });
    const venues = [openVenue, createVenue({ statusOverride: 'closedToday' }), createVenue()];
    expect(filterVenues(venues, { openAt: MONDAY_MORNING })).toEqual([openVenue]);
  });

  it('keeps the venues of any listed category', () => {
    const venues = [
      createVenue({ category: 'food' }),
      createVenue(),
      createVenue({ category: 'other' }),
    ];
    expect(filterVenues(venues, { categories: ['food', 'shop'] })).toEqual(venues.slice(0, 2));
  });

  it('combines filters with AND', () => {
    const match = createVenue({ subcategory: 'cafe', openingHours: MONDAY_HOURS });
    const venues = [
      match,
      { ...match, district: 'Aguada' },
      { ...match, subcategory: 'bar' },
      { ...match, openingHours: [] },
    ];
    expect(
      filterVenues(venues, { district: 'Centro', subcategory: 'cafe', openAt: MONDAY_MORNING }),
    ).toEqual([match]);
  });
});

describe('sortVenuesByDistance', () => {
  it('lists the nearest venue first', () => {
    const [far, near] = [createVenue({ lat: 0.02 }), createVenue({ lat: -0.01 })];
    expect(sortVenuesByDistance([far, near], { lat: 0, lng: 0 })).toEqual([near, far]);
  });
});

describe('findNearestVenues', () => {
  const origin = { lat: 0, lng: 0 };
  const venues = [5, 1, 4, 2, 3].map((lat) => createVenue({ lat, lng: 0 }));

  it('skips the venues that are not candidates', () => {
    const nearestVenues = findNearestVenues(venues, origin, 2, ({ lat }) => lat !== 2);
    expect(nearestVenues.map(({ lat }) => lat)).toEqual([1, 3]);
  });

  it('returns the first `count` venues of the order by distance', () => {
    const degrees = fc.integer({ min: -800, max: 800 }).map((tenths) => tenths / 10);
    const point = fc.record({ lat: degrees, lng: degrees });
    fc.assert(
      fc.property(fc.array(point), point, fc.integer({ min: 1, max: 6 }), (points, from, count) => {
        const candidates = points.map((coordinates) => createVenue(coordinates));
        expect(findNearestVenues(candidates, from, count, () => true)).toEqual(
          sortVenuesByDistance(candidates, from).slice(0, count),
        );
      }),
      { seed: 1 },
    );
  });
});
