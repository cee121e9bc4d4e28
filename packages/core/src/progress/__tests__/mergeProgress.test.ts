import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeProgress, type HuntProgress, type Progress } from '..';

const OPTIONS = { seed: 1, numRuns: 300 };

const instant = fc.integer({ min: 1, max: 5 }).map((day) => `2026-06-0${day}T12:00:00.000Z`);
const optionalInstant = fc.option(instant, { nil: undefined });
const ids = fc.subarray(['a', 'b', 'c']);
const attempt = {
  attemptNumber: fc.integer({ min: 1, max: 3 }),
  startedAt: instant,
  title: fc.constantFrom('A', 'B', undefined),
  lastProgressAt: optionalInstant,
  completedAt: optionalInstant,
  previouslyCompletedAt: optionalInstant,
};
const stopToggle = fc.record({ stopId: fc.constant('a'), count: fc.integer({ min: 1, max: 4 }) });
const trailRecord = fc.record({
  ...attempt,
  trailId: fc.constant('trail'),
  theme: fc.constantFrom('art', 'architecture', undefined),
  visitedStopIds: ids,
  stopToggles: fc.option(fc.tuple(stopToggle), { nil: undefined }),
});
const huntRecord = fc.record({
  ...attempt,
  huntId: fc.constant('hunt'),
  solvedStepIds: ids,
  hintedStepIds: ids,
});
const progress: fc.Arbitrary<Progress> = fc.record({
  trailProgress: fc.array(trailRecord, { maxLength: 1 }),
  huntProgress: fc.array(huntRecord, { maxLength: 1 }),
});

function createProgress(overrides: Partial<HuntProgress>): Progress {
  const record = {
    huntId: 'hunt',
    attemptNumber: 1,
    startedAt: '2026-06-01T12:00:00.000Z',
    solvedStepIds: [],
    hintedStepIds: [],
  };
  return { trailProgress: [], huntProgress: [{ ...record, ...overrides }] };
}

describe('mergeProgress', () => {
  it('is commutative', () => {
    const property = fc.property(progress, progress, (a, b) => {
      expect(mergeProgress(a, b)).toEqual(mergeProgress(b, a));
    });
    fc.assert(property, OPTIONS);
  });

  it('is associative', () => {
    const property = fc.property(progress, progress, progress, (a, b, c) => {
      expect(mergeProgress(mergeProgress(a, b), c)).toEqual(mergeProgress(a, mergeProgress(b, c)));
    });
    fc.assert(property, OPTIONS);
  });

  it('is unchanged by a repeated request', () => {
    const property = fc.property(progress, progress, (a, b) => {
      expect(mergeProgress(mergeProgress(a, b), b)).toEqual(mergeProgress(a, b));
    });
    fc.assert(property, OPTIONS);
  });

  it('unites the ids of one attempt', () => {
    const merged = mergeProgress(
      createProgress({ solvedStepIds: ['a'] }),
      createProgress({ solvedStepIds: ['b'] }),
    );
    expect(merged.huntProgress[0]?.solvedStepIds).toEqual(['a', 'b']);
  });

  it('takes the ids of the higher attempt', () => {
    const merged = mergeProgress(
      createProgress({ solvedStepIds: ['a', 'b'] }),
      createProgress({ attemptNumber: 2, solvedStepIds: ['a'] }),
    );
    expect(merged.huntProgress[0]?.solvedStepIds).toEqual(['a']);
  });

  it('keeps the completion of the lower attempt', () => {
    const completedAt = '2026-06-02T12:00:00.000Z';
    const merged = mergeProgress(
      createProgress({ completedAt }),
      createProgress({ attemptNumber: 2 }),
    );
    expect(merged.huntProgress[0]?.previouslyCompletedAt).toBe(completedAt);
  });
});
