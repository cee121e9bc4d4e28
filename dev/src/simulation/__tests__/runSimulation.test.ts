import { expect, it } from 'vitest';
import { Oracle } from '../Oracle';
import { runSimulation } from '../runSimulation';
import { createNamedItinerary } from './phoneFixtures';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const NO_RECORDS = {
  favourites: [],
  itineraries: [],
  progress: { trailProgress: [], huntProgress: [] },
};
const FAVOURITE = { venueId: 'x', createdAt: '2026-01-01T00:00:00.000Z' };

it.each(SEEDS)('converges with nothing lost or resurrected for seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeDefined();
});

it('repeats a run exactly for the same seed', async () => {
  expect(await runSimulation(7)).toEqual(await runSimulation(7));
});

it('has an oracle that detects a lost favourite', () => {
  const oracle = new Oracle();
  oracle.recordFavourite(0, FAVOURITE, false);
  expect(() => oracle.assertComplete(NO_RECORDS)).toThrow('lost');
});

it('has an oracle that detects a resurrected favourite', () => {
  const oracle = new Oracle();
  oracle.recordFavourite(0, FAVOURITE, false);
  oracle.recordFavourite(1, FAVOURITE, true);
  expect(() => oracle.assertComplete({ ...NO_RECORDS, favourites: [FAVOURITE] })).toThrow(
    'resurrected',
  );
});

it('has an oracle that detects a duplicated itinerary', () => {
  const [oracle, itinerary] = [new Oracle(), createNamedItinerary('Sunday')];
  oracle.recordSavedVersion(itinerary);
  expect(() =>
    oracle.assertComplete({ ...NO_RECORDS, itineraries: [itinerary, itinerary] }),
  ).toThrow();
});
