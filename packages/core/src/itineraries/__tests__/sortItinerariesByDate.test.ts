import { describe, expect, it } from 'vitest';
import { sortItinerariesByDate } from '..';

const TODAY = '2027-01-11';

function sortDates(...dates: (string | undefined)[]) {
  const itineraries = dates.map((date) => ({ date }));
  return sortItinerariesByDate(itineraries, TODAY).map(({ date }) => date);
}

describe('sortItinerariesByDate', () => {
  it('puts the earliest upcoming date first', () => {
    expect(sortDates('2027-02-01', TODAY)).toEqual([TODAY, '2027-02-01']);
  });

  it('puts the latest past date first', () => {
    expect(sortDates('2026-12-01', '2027-01-10')).toEqual(['2027-01-10', '2026-12-01']);
  });

  it('puts an itinerary without a date between upcoming and past ones', () => {
    expect(sortDates('2027-01-10', undefined, TODAY)).toEqual([TODAY, undefined, '2027-01-10']);
  });
});
