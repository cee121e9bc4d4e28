import type { Trail, TrailStop } from '../content';
import {
  createAttempt,
  recordCompletion,
  sortByOrder,
  summarizeAttempt,
  type ProgressSummary,
} from './attempt';
import type { TrailProgress } from './progress.schema';

export interface TrailSummary extends ProgressSummary {
  /** In walking order. */
  stops: TrailStop[];
  visitedStopIds: ReadonlySet<string>;
  visitedStopOrders: number[];
  /** The first unvisited stop. A completed trail has none. */
  nextStop: TrailStop | undefined;
}

function getToggleCount(progress: TrailProgress | undefined, stopId: string): number {
  return progress?.stopToggles?.find((toggle) => toggle.stopId === stopId)?.count ?? 0;
}

export function isStopUndone(progress: TrailProgress | undefined, stopId: string): boolean {
  return getToggleCount(progress, stopId) % 2 === 1;
}

function isStopVisited(progress: TrailProgress | undefined, stopId: string): boolean {
  return Boolean(progress?.visitedStopIds.includes(stopId)) && !isStopUndone(progress, stopId);
}

export function summarizeTrail(trail: Trail, progress: TrailProgress | undefined): TrailSummary {
  const stops = sortByOrder(trail.stops);
  const visitedStops = stops.filter((stop) => isStopVisited(progress, stop.id));
  // A stop that an editor adds later does not revoke a completion. The user's own undo does.
  const isCompleted =
    visitedStops.length === stops.length ||
    (progress?.completedAt !== undefined && !stops.some(({ id }) => isStopUndone(progress, id)));
  return {
    ...summarizeAttempt(progress, isCompleted),
    doneCount: visitedStops.length,
    totalCount: stops.length,
    stops,
    visitedStopIds: new Set(visitedStops.map((stop) => stop.id)),
    visitedStopOrders: visitedStops.map((stop) => stop.order),
    nextStop: isCompleted ? undefined : stops.find((stop) => !visitedStops.includes(stop)),
  };
}

/**
 * Creates the first attempt, or the attempt after `previous`. If an undo revoked the completion of
 * `previous`, it undoes the remaining visits instead: `mergeProgress` would copy that `completedAt`
 * into a new attempt, and so restore the stamp.
 */
export function startTrail(
  trail: Trail,
  previous: TrailProgress | undefined,
  now: Date,
): TrailProgress {
  const { stampedAt } = summarizeTrail(trail, previous);
  if (previous?.completedAt && !stampedAt) {
    return previous.visitedStopIds.reduce(undoStopVisit, previous);
  }
  return {
    ...createAttempt(previous, stampedAt, now),
    trailId: trail.id,
    title: trail.title,
    theme: trail.theme,
    visitedStopIds: [],
  };
}

function toggleStop(progress: TrailProgress, stopId: string): TrailProgress {
  if (!progress.visitedStopIds.includes(stopId)) {
    return { ...progress, visitedStopIds: [...progress.visitedStopIds, stopId] };
  }
  const otherToggles = progress.stopToggles?.filter((toggle) => toggle.stopId !== stopId) ?? [];
  const count = getToggleCount(progress, stopId) + 1;
  return { ...progress, stopToggles: [...otherToggles, { stopId, count }] };
}

export function markStopsVisited(
  trail: Trail,
  progress: TrailProgress,
  stopIds: readonly string[],
  now: Date,
): TrailProgress {
  const updatedProgress = stopIds.reduce<TrailProgress>(
    (result, stopId) => (isStopVisited(result, stopId) ? result : toggleStop(result, stopId)),
    { ...progress, lastProgressAt: now.toISOString() },
  );
  return trail.stops.every((stop) => isStopVisited(updatedProgress, stop.id))
    ? recordCompletion(updatedProgress)
    : updatedProgress;
}

export function undoStopVisit(progress: TrailProgress, stopId: string): TrailProgress {
  return isStopVisited(progress, stopId) ? toggleStop(progress, stopId) : progress;
}
