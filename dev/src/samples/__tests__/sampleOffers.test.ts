import { isOfferVisible, offerSchema } from '@rambla/core';
import { describe, expect, it } from 'vitest';
import { createSampleContent } from '../createSampleContent';
import { OFFER_TEMPLATES } from '../sampleOffers.templates';

const now = new Date('2031-03-09T23:30:00-03:00');
const { offers } = createSampleContent(now);

describe('sample offers', () => {
  it('include a valid offer for every template', () => {
    expect(offerSchema.array().parse(offers)).toHaveLength(OFFER_TEMPLATES.length);
  });

  it('are marked as samples in their terms', () => {
    expect(offers.filter((offer) => !offer.terms.includes('sample offer'))).toEqual([]);
  });

  it('are visible today, except for one future, one expired and one inactive offer', () => {
    expect(offers.filter((offer) => !isOfferVisible(offer, now))).toHaveLength(3);
  });
});
