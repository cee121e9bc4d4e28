import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createDistanceMatrix,
  decodeWalkingGraph,
  findRoute,
  getDistanceMeters,
  getLineLengthMeters,
  type Venue,
} from '@rambla/core';
import { readExtract } from '../../extract/readExtract';
import { readCityConfig } from '../../readCityConfig';
import { buildSegmentNetwork } from '../buildSegmentNetwork';
import { buildWalkingGraph } from '../buildWalkingGraph';
import { groupSegmentsByVertex } from '../groupSegmentsByVertex';

const CITY_DIRECTORY = path.join(import.meta.dirname, '../../../../../cities/montevideo');

const city = await readCityConfig(path.join(CITY_DIRECTORY, 'city.json'));
const features = await readExtract(city.extractPath);
const assetBytes = await readFile(path.join(CITY_DIRECTORY, 'generated/walking-graph.bin'));
const venues: Venue[] = JSON.parse(
  await readFile(path.join(CITY_DIRECTORY, 'generated/venues.json'), 'utf8'),
);
const graph = decodeWalkingGraph(new Uint8Array(assetBytes).buffer);
const network = buildSegmentNetwork(features, city.bounds);
const segmentsByVertex = groupSegmentsByVertex(network);

/** Dijkstra's algorithm on the uncontracted network. It shares no code with the app's search. */
function findReferenceDistance(source: number, target: number) {
  const frontier = new Map([[source, 0]]);
  const settledVertices = new Set<number>();
  while (frontier.size > 0) {
    const [vertex, distance] = [...frontier].reduce((a, b) => (b[1] < a[1] ? b : a));
    if (vertex === target) return distance;
    frontier.delete(vertex);
    settledVertices.add(vertex);
    for (const { startVertex, endVertex } of segmentsByVertex[vertex]!) {
      const neighbor = startVertex === vertex ? endVertex : startVertex;
      if (settledVertices.has(neighbor)) continue;
      const length = getDistanceMeters(network.vertices[vertex]!, network.vertices[neighbor]!);
      frontier.set(neighbor, Math.min(frontier.get(neighbor) ?? Infinity, distance + length));
    }
  }
  return Infinity;
}

describe('the walking graph of Montevideo', () => {
  it('is committed as the builder writes it', () => {
    expect(assetBytes.equals(buildWalkingGraph(features, city.bounds))).toBe(true);
  });

  it("gives routes as long as Dijkstra's on the uncontracted network", () => {
    const vertex = fc
      .nat(network.segments.length - 1)
      .map((index) => network.segments[index]!.endVertex);
    const property = fc.property(vertex, vertex, (source, target) => {
      const route = findRoute(graph, network.vertices[source]!, network.vertices[target]!)!;
      expect(route.distanceMeters).toBeCloseTo(findReferenceDistance(source, target), 1);
    });
    fc.assert(property, { seed: 1724, numRuns: 100, unbiased: true });
  });

  it('draws lines as long as the reported distance', () => {
    const venue = fc.nat(venues.length - 1).map((index) => venues[index]!);
    const property = fc.property(venue, venue, (from, to) => {
      const route = findRoute(graph, from, to);
      fc.pre(route !== null);
      expect(getLineLengthMeters(route.points)).toBeCloseTo(route.distanceMeters, 1);
    });
    fc.assert(property, { seed: 1726, numRuns: 300, unbiased: true });
  });

  it('fills a distance matrix with the lengths of the individual routes', () => {
    const stops = venues.filter((_venue, index) => index % 200 === 0);
    const expectedDistances = stops.map((from) =>
      stops.map((to) => expect.closeTo(findRoute(graph, from, to)!.distanceMeters, 1)),
    );
    expect(createDistanceMatrix(graph, stops)).toEqual(expectedDistances);
  });

  it('reaches at least 99% of the venues from the centre', () => {
    const routableVenues = venues.filter((venue) => findRoute(graph, city.center, venue));
    expect(routableVenues.length / venues.length).toBeGreaterThanOrEqual(0.99);
  });
});
