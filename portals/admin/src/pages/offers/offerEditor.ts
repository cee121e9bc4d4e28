import { createOfferInputSchema, toCityTime, type Offer } from '@rambla/core';
import type { EditorDefinition } from '../../editing/editor.types';
import { createFieldUnit } from '../../editing/mergeUnits';
import { formatCityDateTime, toCityDateTime, toInstant, type CityDateTime } from './offerDates';

export interface OfferValues {
  venueId: string;
  title: string;
  terms: string;
  startsAt: CityDateTime;
  endsAt: CityDateTime;
}

export function toOfferData(values: OfferValues, timeZone: string): Omit<Offer, 'id' | 'active'> {
  return {
    ...values,
    startsAt: toInstant(values.startsAt, 'start', timeZone),
    endsAt: toInstant(values.endsAt, 'end', timeZone),
  };
}

export function createOfferEditor(
  timeZone: string,
  initialVenueId: string,
): EditorDefinition<'offers', OfferValues> {
  return {
    kind: 'offers',
    noun: 'offer',
    hasDrafts: true,
    deletionNotice: 'It disappears from the app.',
    emptyValues: {
      venueId: initialVenueId,
      title: '',
      terms: '',
      startsAt: { date: toCityTime(new Date(), timeZone).date, time: '' },
      endsAt: { date: '', time: '' },
    },
    toValues: ({ venueId, title, terms, startsAt, endsAt }) => ({
      venueId,
      title,
      terms,
      startsAt: toCityDateTime(startsAt, 'start', timeZone),
      endsAt: toCityDateTime(endsAt, 'end', timeZone),
    }),
    toData: (values, { id, isDraft }) => ({
      ...toOfferData(values, timeZone),
      id,
      active: !isDraft,
    }),
    createSchema: createOfferInputSchema,
    createMergeUnits: ({ mine }) => [
      createFieldUnit('Venue', ['venueId'], ({ venueId }) =>
        venueId === mine.venueId ? 'The venue on your page' : 'A different venue',
      ),
      createFieldUnit('Title', ['title']),
      createFieldUnit('Terms', ['terms']),
      createFieldUnit('First day', ['startsAt'], ({ startsAt }) => formatCityDateTime(startsAt)),
      createFieldUnit('Last day', ['endsAt'], ({ endsAt }) => formatCityDateTime(endsAt)),
    ],
  };
}
