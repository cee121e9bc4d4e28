import type { Bounds, Coordinates } from '@rambla/core';
import type { LatLngBoundsLiteral } from 'leaflet';

/** Six decimal places are about 10 cm. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function toLatLngBounds({ west, south, east, north }: Bounds): LatLngBoundsLiteral {
  return [
    [south, west],
    [north, east],
  ];
}
