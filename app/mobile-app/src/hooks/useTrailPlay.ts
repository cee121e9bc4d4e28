import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import {
  isWithinRadius,
  markStopsVisited,
  startTrail,
  summarizeTrail,
  TRAIL_CHECK_IN_RADIUS_METERS,
  undoStopVisit,
  type Coordinates,
  type Trail,
  type TrailStop,
  type TrailSummary,
} from '@rambla/core';
import { useAccount } from './useAccount';
import { useServices } from './useAppContext';
import { useLocation, type UserLocation } from './useLocation';
import { useSaveProgress } from './useProgress';

export interface TrailPlay {
  summary: TrailSummary;
  location: UserLocation;
  /** Starts the first attempt, or a new one. */
  start(): void;
  markStop(stop: TrailStop): void;
  undoStop(stop: TrailStop): void;
}

/** Tracks a walk. `onCheckIn` runs after a stop was marked because the user reached it. */
export function useTrailPlay(
  trail: Trail,
  onCheckIn: (stop: TrailStop, isCompleted: boolean) => void,
): TrailPlay {
  const { clock, haptics } = useServices();
  const saveProgress = useSaveProgress();
  const progress = useAccount((state) =>
    state.progress.trailProgress.find(({ trailId }) => trailId === trail.id),
  );
  const summary = useMemo(() => summarizeTrail(trail, progress), [trail, progress]);
  const isInProgress = summary.state === 'inProgress';
  const location = useLocation({ accuracy: isInProgress ? 'high' : 'balanced' });
  const stopIdsInRange = useRef<string[]>([]);

  async function markStops(stopIds: string[]): Promise<boolean> {
    if (!progress) return false;
    const updatedProgress = markStopsVisited(trail, progress, stopIds, clock.getNow());
    const isSaved = await saveProgress({ trailProgress: [updatedProgress] });
    if (isSaved) haptics.playFeedback('success');
    return isSaved;
  }

  // Only entering the radius checks in, so that an undo holds while the user stands at the stop.
  const checkIn = useEffectEvent(async (position: Coordinates) => {
    const stopsInRange = summary.stops.filter((stop) =>
      isWithinRadius(position, stop, TRAIL_CHECK_IN_RADIUS_METERS),
    );
    const reachedStops = stopsInRange.filter(
      ({ id }) => !stopIdsInRange.current.includes(id) && !summary.visitedStopIds.has(id),
    );
    stopIdsInRange.current = stopsInRange.map(({ id }) => id);
    const [firstStop] = reachedStops;
    if (firstStop && (await markStops(reachedStops.map(({ id }) => id)))) {
      onCheckIn(firstStop, summary.doneCount + reachedStops.length === summary.totalCount);
    }
  });

  const { trustedFix } = location;
  // Depends on `progress`, because `start` does not always change `attemptNumber`.
  useEffect(() => {
    if (isInProgress && trustedFix) void checkIn(trustedFix);
  }, [isInProgress, progress, trustedFix]);

  return {
    summary,
    location,
    start: () => {
      // A new attempt checks in at once at the first stop, but not where the previous one ended.
      stopIdsInRange.current = stopIdsInRange.current.filter((id) => id !== summary.stops[0]?.id);
      void saveProgress({ trailProgress: [startTrail(trail, progress, clock.getNow())] });
      if (location.status === 'notAsked') location.requestAccess();
    },
    markStop: (stop) => void markStops([stop.id]),
    undoStop: (stop) => {
      // A completed trail doesn't track the position, so the user may already be at this stop.
      stopIdsInRange.current.push(stop.id);
      if (progress) void saveProgress({ trailProgress: [undoStopVisit(progress, stop.id)] });
    },
  };
}
