import type { Coordinates } from '@rambla/core';
import { divIcon, point } from 'leaflet';
import { useMemo, type ReactElement } from 'react';
import { Marker } from 'react-leaflet';
import { getFontScale } from '../theme/units';
import { roundCoordinates } from './latLng';

const PIN_SIZE = 30;

interface MapPinProps {
  position: Coordinates;
  number?: number;
  isSelected?: boolean;
  hasWarning?: boolean;
  onMove: (position: Coordinates) => void;
  onClick?: () => void;
}

export function MapPin(props: Readonly<MapPinProps>): ReactElement {
  const { number, isSelected, hasWarning, onMove, onClick } = props;
  const { lat, lng } = props.position;
  // A new position or icon object would end a drag that is in progress.
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const icon = useMemo(
    () =>
      divIcon({
        className: `map-pin ${isSelected ? 'is-selected' : ''} ${hasWarning ? 'has-warning' : ''}`,
        html: String(number ?? '●'),
        iconSize: point(PIN_SIZE, PIN_SIZE).multiplyBy(getFontScale()),
      }),
    [number, isSelected, hasWarning],
  );

  return (
    <Marker
      draggable
      keyboard={false}
      position={position}
      icon={icon}
      zIndexOffset={isSelected ? 1000 : 0}
      eventHandlers={{
        click: () => onClick?.(),
        dragend: ({ target }) => onMove(roundCoordinates(target.getLatLng())),
      }}
    />
  );
}
