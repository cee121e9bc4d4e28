import { describe, expect, it } from 'vitest';
import type { Venue } from '../../content';
import { createTestGraph, toPoint, type MetricPoint } from '../../routing/__tests__/graphFixtures';
import { findShortestOrder, getAddStopRefusal, moveStop } from '..';

function createVenueIds(count: number) {
  return Array.from({ length: count }, (_value, index) => `venue-${index}`);
}

describe('getAddStopRefusal', () => {
  it('accepts the 30th venue', () => {
    expect(getAddStopRefusal(createVenueIds(29), 'new')).toBeNull();
  });

  it('refuses the 31st venue', () => {
    expect(getAddStopRefusal(createVenueIds(30), 'new')).toBe('full');
  });

  it('refuses a venue that is already a stop', () => {
    expect(getAddStopRefusal(['a'], 'a')).toBe('duplicate');
  });
});

describe('moveStop', () => {
  it.each([
    [0, 2, ['b', 'c', 'a']],
    [2, 1, ['a', 'c', 'b']],
  ])('moves index %d to index %d', (fromIndex, toIndex, expectedIds) => {
    expect(moveStop(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expectedIds);
  });
});

describe('findShortestOrder', () => {
  // prettier-ignore
  const hairpinGraph = createTestGraph({ line: [[0, 0], [500, 0], [500, 60], [0, 60]] });
  const points: Record<string, MetricPoint> = {
    start: [0, 0],
    opposite: [0, 60],
    bend: [500, 30],
    offshore: [-9000, 60],
  };
  const venuesById = new Map(
    Object.entries(points).map(([id, point]) => [id, { id, ...toPoint(point) } as Venue]),
  );

  it('orders by walking distance rather than straight-line distance', () => {
    const order = findShortestOrder(hairpinGraph, ['start', 'opposite', 'bend'], venuesById);
    expect(order.venueIds).toEqual(['start', 'bend', 'opposite']);
  });

  it('reports the distance that the new order saves', () => {
    const order = findShortestOrder(hairpinGraph, ['start', 'opposite', 'bend'], venuesById);
    expect(order.savedMeters).toBeCloseTo(530, 0);
  });

  it('reports a saving when a venue without a route moves to the end', () => {
    const order = findShortestOrder(hairpinGraph, ['start', 'offshore', 'bend'], venuesById);
    expect(order.savedMeters).toBeGreaterThan(0);
  });

  it('moves venues that are no longer listed to the end', () => {
    const order = findShortestOrder(hairpinGraph, ['deleted', 'start', 'bend'], venuesById);
    expect(order.venueIds).toEqual(['start', 'bend', 'deleted']);
  });

  it('keeps a venue that has no route', () => {
    const order = findShortestOrder(hairpinGraph, ['start', 'offshore', 'bend'], venuesById);
    expect(order.venueIds).toEqual(['start', 'bend', 'offshore']);
  });
});
