import { createOffer } from '@rambla/dev/src/testing/contentFixtures';
import { expect, it } from 'vitest';
import { getOfferState, isOfferEndingSoon } from '../offerState';

const offer = createOffer({ startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-01-20T00:00:00Z' });

it.each([
  ['2026-12-31T23:59:59Z', 'scheduled'],
  ['2027-01-01T00:00:00Z', 'live'],
  ['2027-01-20T00:00:00Z', 'ended'],
])('at %s the offer is %s', (instant, expectedState) => {
  expect(getOfferState(offer, new Date(instant))).toBe(expectedState);
});

it('an inactive offer is a draft between its dates', () => {
  expect(getOfferState({ ...offer, active: false }, new Date('2027-01-10'))).toBe('draft');
});

it.each([
  ['2027-01-12T23:59:59Z', false],
  ['2027-01-13T00:00:00Z', true],
  ['2027-01-20T00:00:00Z', false],
])('at %s isOfferEndingSoon is %s', (instant, expected) => {
  expect(isOfferEndingSoon(offer, new Date(instant))).toBe(expected);
});
