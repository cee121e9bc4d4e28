import {
  createWalkingGraph,
  encodeWalkingGraph,
  type GraphEdge,
  type Itinerary,
  type Venue,
} from '@rambla/core';
import { CITY_CENTER, createVenue, moveNorth } from './contentFixtures';

export function createItinerary(overrides: Partial<Itinerary> = {}): Itinerary {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Day out',
    venueIds: [],
    createdAt: '2027-01-02T12:00:00.000Z',
    updatedAt: '2027-01-02T12:00:00.000Z',
    ...overrides,
  };
}

/** "Shop 01" is at the city centre, and each further shop is 160 m north of the previous one. */
export function createNumberedVenues(count: number): Venue[] {
  return Array.from({ length: count }, (_value, index) =>
    createVenue({
      id: `shop-${index + 1}`,
      name: `Shop ${String(index + 1).padStart(2, '0')}`,
      ...moveNorth(CITY_CENTER, index * 160),
    }),
  );
}

type StreetSection = Pick<GraphEdge, 'name' | 'kind'> & { lengthMeters: number };

/** Returns a graph asset whose `sections` run north from the city centre, end to end. */
export function createNorthboundGraphAsset(sections: readonly StreetSection[]): ArrayBuffer {
  let end = CITY_CENTER;
  const edges = sections.map(({ name, kind, lengthMeters }, index): GraphEdge => {
    const start = end;
    end = moveNorth(start, lengthMeters);
    return { startNode: index, endNode: index + 1, name, kind, points: [start, end] };
  });
  return encodeWalkingGraph(createWalkingGraph(edges)).buffer;
}
