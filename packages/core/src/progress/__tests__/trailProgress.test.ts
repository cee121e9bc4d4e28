import { describe, expect, it } from 'vitest';
import type { Trail } from '../../content';
import {
  markStopsVisited,
  mergeProgress,
  startTrail,
  summarizeTrail,
  undoStopVisit,
  type TrailProgress,
} from '..';

const startTime = new Date('2026-06-01T12:00:00Z');
const finishTime = new Date('2026-06-02T12:00:00Z');
const laterTime = new Date('2026-07-01T12:00:00Z');

function createTrail(...stopIds: string[]): Trail {
  const stops = stopIds.map((id, index) => ({
    id,
    order: index + 1,
    name: id,
    lat: 0,
    lng: 0,
    text: '',
  }));
  return { id: 'trail', title: 'Trail', theme: 'art', description: '', lengthMeters: 0, stops };
}

const trail = createTrail('a', 'b', 'c');

function visitStops(...stopIds: string[]) {
  return markStopsVisited(trail, startTrail(trail, undefined, startTime), stopIds, finishTime);
}

function mergeRecords(a: TrailProgress, b: TrailProgress) {
  return mergeProgress(
    { trailProgress: [a], huntProgress: [] },
    { trailProgress: [b], huntProgress: [] },
  ).trailProgress[0]!;
}

describe('trail progress', () => {
  it('is not started without a record', () => {
    expect(summarizeTrail(trail, undefined)).toMatchObject({ state: 'notStarted', doneCount: 0 });
  });

  it('has the first unvisited stop as the next stop', () => {
    expect(summarizeTrail(trail, visitStops('a', 'c')).nextStop?.id).toBe('b');
  });

  it('is stamped with the time of the last visit', () => {
    expect(summarizeTrail(trail, visitStops('a', 'b', 'c'))).toMatchObject({
      state: 'completed',
      stampedAt: finishTime.toISOString(),
    });
  });

  it('is stamped with the time of the last visit when a merge completes it', () => {
    const otherRecord = markStopsVisited(trail, visitStops(), ['c'], laterTime);
    const merged = mergeRecords(visitStops('a', 'b'), otherRecord);
    expect(summarizeTrail(trail, merged).stampedAt).toBe(laterTime.toISOString());
  });

  it('ignores a second mark of a visited stop', () => {
    expect(visitStops('a', 'a')).toEqual(visitStops('a'));
  });
});

describe('undo', () => {
  it('survives a merge with a copy that still has the mark', () => {
    const merged = mergeRecords(visitStops('a', 'b'), undoStopVisit(visitStops('a', 'b'), 'b'));
    expect(summarizeTrail(trail, merged).visitedStopOrders).toEqual([1]);
  });

  it('yields to a later mark in a merge', () => {
    const undone = undoStopVisit(visitStops('a'), 'a');
    const merged = mergeRecords(undone, markStopsVisited(trail, undone, ['a'], laterTime));
    expect(summarizeTrail(trail, merged).visitedStopOrders).toEqual([1]);
  });

  it('of the last stop revokes the completion and its stamp', () => {
    expect(summarizeTrail(trail, undoStopVisit(visitStops('a', 'b', 'c'), 'c'))).toMatchObject({
      state: 'inProgress',
      stampedAt: undefined,
    });
  });
});

describe('starting again', () => {
  const completed = visitStops('a', 'b', 'c');
  const restarted = mergeRecords(completed, startTrail(trail, completed, laterTime));

  it('clears the visits', () => {
    expect(summarizeTrail(trail, restarted)).toMatchObject({ state: 'inProgress', doneCount: 0 });
  });

  it('keeps the stamp', () => {
    expect(summarizeTrail(trail, restarted).stampedAt).toBe(finishTime.toISOString());
  });

  it('keeps the first date after a second completion', () => {
    const progress = markStopsVisited(trail, restarted, ['a', 'b', 'c'], laterTime);
    expect(summarizeTrail(trail, progress).stampedAt).toBe(finishTime.toISOString());
  });
});

describe('starting again after an undo revoked the completion', () => {
  const completed = visitStops('a', 'b', 'c');
  const revoked = undoStopVisit(completed, 'c');
  const restarted = mergeRecords(revoked, startTrail(trail, revoked, laterTime));

  it('clears the visits', () => {
    expect(summarizeTrail(trail, restarted)).toMatchObject({ state: 'inProgress', doneCount: 0 });
  });

  it('does not restore the stamp', () => {
    expect(summarizeTrail(trail, restarted).stampedAt).toBeUndefined();
  });

  it('does not restore the stamp in a merge with a copy from before the undo', () => {
    expect(summarizeTrail(trail, mergeRecords(completed, restarted)).stampedAt).toBeUndefined();
  });

  it('is completed by visiting every stop', () => {
    const progress = markStopsVisited(trail, restarted, ['a', 'b', 'c'], laterTime);
    expect(summarizeTrail(trail, progress).state).toBe('completed');
  });
});

describe("after an editor's change", () => {
  it('follows a visited stop to its new order', () => {
    const summary = summarizeTrail(createTrail('c', 'b', 'a'), visitStops('a'));
    expect(summary.visitedStopOrders).toEqual([3]);
  });

  it('does not count a deleted stop', () => {
    expect(summarizeTrail(createTrail('b', 'c'), visitStops('a')).doneCount).toBe(0);
  });

  it('is completed when the only unvisited stop is deleted', () => {
    expect(summarizeTrail(createTrail('a', 'b'), visitStops('a', 'b')).state).toBe('completed');
  });

  it('stays completed when a stop is added', () => {
    const summary = summarizeTrail(createTrail('a', 'b', 'c', 'd'), visitStops('a', 'b', 'c'));
    expect(summary.state).toBe('completed');
  });
});
