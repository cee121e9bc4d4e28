import { createOffer } from '@rambla/dev/src/testing/contentFixtures';
import { expect, it } from 'vitest';
import { getOfferState, isOfferEndingSoon } from '../offerState';

const offer = createOffer({ startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-01-20T00:00:00Z' });
const item = { data: offer, venueName: 'Café Norte' };

it.each([
  ['2026-12-31T23:59:59Z', 'scheduled'],
  ['2027-01-01T00:00:00Z', 'live'],
  ['2027-01-20T00:00:00Z', 'ended'],
])('at %s the offer is %s', (instant, expectedState) => {
  expect(getOfferState(item, new Date(instant))).toBe(expectedState);
});

it('an inactive offer is a draft between its dates', () => {
  const data = { ...offer, active: false };
  expect(getOfferState({ ...item, data }, new Date('2027-01-10'))).toBe('draft');
});

it('an offer whose venue is deleted is hidden between its dates', () => {
  expect(getOfferState({ data: offer }, new Date('2027-01-10'))).toBe('hidden');
});

it('a hidden offer is not ending soon', () => {
  expect(isOfferEndingSoon({ data: offer }, new Date('2027-01-19'))).toBe(false);
});

it.each([
  ['2027-01-12T23:59:59Z', false],
  ['2027-01-13T00:00:00Z', true],
  ['2027-01-20T00:00:00Z', false],
])('at %s isOfferEndingSoon is %s', (instant, expected) => {
  expect(isOfferEndingSoon(item, new Date(instant))).toBe(expected);
});
