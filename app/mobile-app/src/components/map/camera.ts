import {
  getBounds,
  projectToMercator,
  unprojectFromMercator,
  type Bounds,
  type Coordinates,
} from '@rambla/core';
import type { LatLng, MapRegion } from '@/services/map.types';

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 256;

export interface ViewportSize {
  width: number;
  height: number;
}

/** The parts of the map, in points, that other content covers. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Shows all `points` inside `padding`, at `maxZoom` or less. */
export interface CameraTarget {
  points: readonly Coordinates[];
  maxZoom: number;
  padding: MapPadding;
}

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function getTargetRegion(
  { points, maxZoom, padding }: CameraTarget,
  { width, height }: ViewportSize,
): MapRegion {
  const { west, south, east, north } = getBounds(points);
  const topLeft = projectToMercator({ lat: north, lng: west });
  const bottomRight = projectToMercator({ lat: south, lng: east });
  const worldSize = Math.min(
    WORLD_SIZE * 2 ** maxZoom,
    Math.max(1, width - padding.left - padding.right) / (bottomRight.x - topLeft.x),
    Math.max(1, height - padding.top - padding.bottom) / (bottomRight.y - topLeft.y),
  );
  const x = (topLeft.x + bottomRight.x + (padding.right - padding.left) / worldSize) / 2;
  const y = (topLeft.y + bottomRight.y + (padding.bottom - padding.top) / worldSize) / 2;
  const northEdge = unprojectFromMercator({ x, y: y - height / worldSize / 2 });
  const southEdge = unprojectFromMercator({ x, y: y + height / worldSize / 2 });
  return {
    ...toLatLng(unprojectFromMercator({ x, y })),
    latitudeDelta: northEdge.lat - southEdge.lat,
    longitudeDelta: (width / worldSize) * 360,
  };
}

/**
 * Returns `region` moved so that its centre is inside `bounds`, or `undefined` if it needs no
 * move. The tolerance lets padding shift the centre, and absorbs the native map's rounding.
 */
export function constrainRegion(region: MapRegion, bounds: Bounds): MapRegion | undefined {
  const latitude = Math.min(bounds.north, Math.max(bounds.south, region.latitude));
  const longitude = Math.min(bounds.east, Math.max(bounds.west, region.longitude));
  const isWithinTolerance =
    Math.abs(latitude - region.latitude) <= region.latitudeDelta / 4 &&
    Math.abs(longitude - region.longitude) <= region.longitudeDelta / 4;
  return isWithinTolerance ? undefined : { ...region, latitude, longitude };
}
