import {
  getBounds,
  projectToMercator,
  unprojectFromMercator,
  type Bounds,
  type Coordinates,
  type MercatorPoint,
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
  /** Keeps the current zoom, and moves only as far as `panToUncover` needs. */
  isPanOnly?: boolean;
}

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function projectCorners({ west, south, east, north }: Bounds): [MercatorPoint, MercatorPoint] {
  return [
    projectToMercator({ lat: north, lng: west }),
    projectToMercator({ lat: south, lng: east }),
  ];
}

export function getTargetRegion(
  { points, maxZoom, padding }: CameraTarget,
  { width, height }: ViewportSize,
): MapRegion {
  const bounds = getBounds(points);
  const fitZoom = getZoomToFit(bounds, {
    width: Math.max(1, width - padding.left - padding.right),
    height: Math.max(1, height - padding.top - padding.bottom),
  });
  const worldSize = WORLD_SIZE * 2 ** Math.min(maxZoom, fitZoom);
  const [topLeft, bottomRight] = projectCorners(bounds);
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

/** Returns the zoom at which `bounds` just fit into a viewport of `size`. */
export function getZoomToFit(bounds: Bounds, size: ViewportSize): number {
  const [topLeft, bottomRight] = projectCorners(bounds);
  const worldSize = Math.min(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  return Math.log2(worldSize / WORLD_SIZE);
}

/**
 * Returns `region` moved until `points` are clear of the bottom padding and of a square above its right
 * end, whose side is `padding.right`. Returns `undefined` if they already are.
 */
export function panToUncover(
  region: MapRegion,
  { points, padding }: CameraTarget,
  { width, height }: ViewportSize,
): MapRegion | undefined {
  const { south, east } = getBounds(points);
  const minLatitude = region.latitude - region.latitudeDelta * (0.5 - padding.bottom / height);
  const maxLongitude = region.longitude + region.longitudeDelta * (0.5 - padding.right / width);
  const squareTopLatitude = minLatitude + (region.latitudeDelta * padding.right) / height;
  const isInSquare = east > maxLongitude && south < squareTopLatitude;
  if (south >= minLatitude && !isInSquare) return undefined;
  return {
    ...region,
    latitude: region.latitude - Math.max(0, minLatitude - south),
    longitude: region.longitude + Math.max(0, east - maxLongitude),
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
