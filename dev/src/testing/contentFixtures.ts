import {
  EARTH_RADIUS_METERS,
  RADIANS_PER_DEGREE,
  type Content,
  type ContentUpdate,
  type Coordinates,
  type Offer,
  type OpeningPeriod,
  type Venue,
} from '@rambla/core';
import city from '../../../cities/montevideo/city.json' with { type: 'json' };

/** Monday 10:00 in the bundled city. */
export const MONDAY_MORNING = '2027-01-11T10:00:00-03:00';

export const CITY_CENTER: Coordinates = city.center;

export function moveNorth(origin: Coordinates, meters: number): Coordinates {
  return { lat: origin.lat + meters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE, lng: origin.lng };
}

export function createDailyHours(opens: string, closes: string): OpeningPeriod[] {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, opens, closes }));
}

export function createVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: 'venue-a',
    name: 'Venue A',
    category: 'shop',
    street: 'Sarandí',
    district: 'Ciudad Vieja',
    postcode: '',
    ...CITY_CENTER,
    openingHours: [],
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-a',
    venueId: 'venue-a',
    title: 'Offer A',
    terms: 'One per person.',
    startsAt: '2027-01-01T03:00:00.000Z',
    endsAt: '2027-02-01T03:00:00.000Z',
    active: true,
    ...overrides,
  };
}

export function createContent(overrides: Partial<Content> = {}): Content {
  return { venues: [], offers: [], trails: [], hunts: [], ...overrides };
}

export function createFullSnapshot(content: Partial<Content>): ContentUpdate {
  return {
    cursor: 'cursor-1',
    isFullSnapshot: true,
    ...createContent(content),
    deletedIds: { venues: [], offers: [], trails: [], hunts: [] },
  };
}
