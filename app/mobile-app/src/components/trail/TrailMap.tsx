import type { ReactElement } from 'react';
import type { Coordinates, Trail, TrailStop, TrailSummary } from '@rambla/core';
import { radii } from '@rambla/tokens';
import { RouteMap } from '@/components/map/RouteMap';
import type { RoutePinProps } from '@/components/map/RoutePin';
import { useTrailLegs } from '@/hooks/useTrailLegs';

interface TrailMapProps {
  trail: Trail;
  summary: TrailSummary;
  userPosition: Coordinates | null;
  /** The height of the status bar and the floating header. */
  topInset: number;
  onStopPress: (stop: TrailStop) => void;
}

export function TrailMap({
  trail,
  summary,
  userPosition,
  topInset,
  onStopPress,
}: Readonly<TrailMapProps>): ReactElement {
  const { stops, visitedStopIds, nextStop, state } = summary;
  const lines = useTrailLegs(trail).map(({ points, isDirect }, index) => ({
    points,
    isDashed: isDirect,
    isMuted:
      state === 'inProgress' &&
      stops.slice(index, index + 2).every(({ id }) => visitedStopIds.has(id)),
  }));
  const pins = stops.map((stop, index): RoutePinProps => {
    const isVisited = visitedStopIds.has(stop.id);
    const unvisitedVariant = stop === nextStop ? 'highlighted' : 'default';
    return {
      id: stop.id,
      position: stop,
      label: isVisited ? undefined : String(index + 1),
      icon: 'check',
      variant: isVisited ? 'done' : unvisitedVariant,
      onPress: () => onStopPress(stop),
    };
  });
  return (
    <RouteMap
      lines={lines}
      pins={pins}
      userPosition={userPosition}
      coveredInsets={{ top: topInset, bottom: radii.dialog }}
    />
  );
}
