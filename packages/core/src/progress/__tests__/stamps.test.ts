import { createHunt, createTrail } from '@rambla/dev/src/testing/walkFixtures';
import { describe, expect, it } from 'vitest';
import {
  getUnlistedStamps,
  getUnsavedCompletions,
  markStopsVisited,
  solveStep,
  startHunt,
  startTrail,
  undoStopVisit,
  type Progress,
} from '..';

const startTime = new Date('2026-06-01T12:00:00Z');
const finishTime = new Date('2026-06-02T12:00:00Z');
const stampedAt = finishTime.toISOString();
const trail = createTrail();
const hunt = createHunt();
const NO_CONTENT = { trails: [], hunts: [] };

function visitStops(...stopIds: string[]) {
  return markStopsVisited(trail, startTrail(trail, undefined, startTime), stopIds, finishTime);
}

function solveSteps(...stepIds: string[]) {
  return stepIds.reduce(
    (progress, stepId) => solveStep(hunt, progress, stepId, finishTime),
    startHunt(hunt, undefined, startTime),
  );
}

function createProgress(overrides: Partial<Progress>): Progress {
  return { trailProgress: [], huntProgress: [], ...overrides };
}

const completedTrail = visitStops('stop-1', 'stop-2', 'stop-3');
const completedProgress = {
  trailProgress: [completedTrail],
  huntProgress: [solveSteps('step-1', 'step-2')],
};
const partialProgress = {
  trailProgress: [visitStops('stop-1')],
  huntProgress: [solveSteps('step-1')],
};

describe('getUnlistedStamps', () => {
  it('returns the stamps of deleted trails and hunts', () => {
    expect(getUnlistedStamps(NO_CONTENT, completedProgress)).toEqual([
      { id: 'trail-a', kind: 'art', title: 'Trail A', stampedAt },
      { id: 'hunt-a', kind: 'hunt', title: 'Hunt A', stampedAt },
    ]);
  });

  it('omits listed trails and hunts', () => {
    expect(getUnlistedStamps({ trails: [trail], hunts: [hunt] }, completedProgress)).toEqual([]);
  });

  it('omits incomplete attempts', () => {
    expect(getUnlistedStamps(NO_CONTENT, partialProgress)).toEqual([]);
  });

  it('omits a completion that an undo revoked', () => {
    const progress = createProgress({ trailProgress: [undoStopVisit(completedTrail, 'stop-3')] });
    expect(getUnlistedStamps(NO_CONTENT, progress)).toEqual([]);
  });

  it('returns the stamp of an earlier attempt', () => {
    const restartedTrail = startTrail(trail, completedTrail, new Date('2026-07-01T12:00:00Z'));
    const progress = createProgress({ trailProgress: [restartedTrail] });
    expect(getUnlistedStamps(NO_CONTENT, progress)).toMatchObject([{ stampedAt }]);
  });
});

describe('getUnsavedCompletions', () => {
  const content = { trails: [trail], hunts: [hunt] };

  it('sets completedAt on the records that a deletion completed', () => {
    const shortenedContent = {
      trails: [{ ...trail, stops: trail.stops.slice(0, 1) }],
      hunts: [{ ...hunt, steps: hunt.steps.slice(0, 1) }],
    };
    expect(getUnsavedCompletions(shortenedContent, partialProgress)).toMatchObject({
      trailProgress: [{ completedAt: stampedAt }],
      huntProgress: [{ completedAt: stampedAt }],
    });
  });

  it('omits incomplete attempts', () => {
    expect(getUnsavedCompletions(content, partialProgress)).toEqual(createProgress({}));
  });

  it('omits completions that are already recorded', () => {
    expect(getUnsavedCompletions(content, completedProgress)).toEqual(createProgress({}));
  });
});
