import type { Coordinates, WalkLeg } from '@rambla/core';
import type { ReactElement } from 'react';
import { Circle, Polyline } from 'react-leaflet';
import { CityMap } from '../map/CityMap';
import { MapPin } from '../map/MapPin';
import { toRem } from '../theme/units';
import type { Waypoint, WaypointActions } from './waypoint.types';

interface WaypointMapProps extends Pick<WaypointActions, 'onMove'> {
  hint: string;
  isAwaitingPick: boolean;
  waypoints: readonly Waypoint[];
  legs: readonly WalkLeg[];
  radiusMeters: number;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onPick: (position: Coordinates) => void;
}

export function WaypointMap(props: Readonly<WaypointMapProps>): ReactElement {
  const { hint, waypoints, legs, radiusMeters, selectedId, onSelect, onPick, onMove } = props;
  const selectedPosition = waypoints.find(({ id }) => id === selectedId)?.position;

  return (
    <CityMap
      label="Map of the route"
      hint={hint}
      isAwaitingPick={props.isAwaitingPick}
      hasWheelZoom
      height={{ xs: `min(${toRem(420)}, 60dvh)`, lg: `max(420px, 100dvh - ${toRem(216)})` }}
      initialPoints={waypoints.map(({ position }) => position)}
      focusPoint={selectedPosition}
      onPick={onPick}
    >
      {legs.map(({ points, isRouted }, index) => (
        <Polyline
          key={index}
          className="map-line"
          interactive={false}
          positions={points}
          pathOptions={{ weight: 4, dashArray: isRouted ? undefined : '2 8' }}
        />
      ))}
      {selectedPosition && (
        <Circle
          className="map-radius"
          interactive={false}
          center={selectedPosition}
          radius={radiusMeters}
          weight={1}
        />
      )}
      {waypoints.map(({ id, position, warning }, index) => (
        <MapPin
          key={id}
          position={position}
          number={index + 1}
          isSelected={id === selectedId}
          hasWarning={Boolean(warning)}
          onClick={() => onSelect(id)}
          onMove={(nextPosition) => onMove(index, nextPosition)}
        />
      ))}
    </CityMap>
  );
}
