import type { CameraZoomRange } from 'react-native-maps';
import { METERS_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '@rambla/core';
import type { MapRegion, MapViewProps } from '../map.types';

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 256;

/** MapKit's camera has a vertical field of view of 30°. */
const CAMERA_DISTANCE_PER_VISIBLE_METER = 1 / (2 * Math.tan(15 * RADIANS_PER_DEGREE));

/** Multiplies the height of `region` by `factor`, and keeps its north edge. */
export function scaleRegionHeight(region: MapRegion, factor: number): MapRegion {
  const latitudeDelta = region.latitudeDelta * factor;
  const northEdge = region.latitude + region.latitudeDelta / 2;
  return { ...region, latitude: northEdge - latitudeDelta / 2, latitudeDelta };
}

/** Apple Maps limits the camera by its distance in metres, not by zoom level. */
export function getCameraZoomRange({
  initialRegion,
  height,
  minZoom,
  maxZoom,
}: Pick<MapViewProps, 'initialRegion' | 'height' | 'minZoom' | 'maxZoom'>): CameraZoomRange {
  const worldMeters =
    360 * METERS_PER_LATITUDE_DEGREE * Math.cos(initialRegion.latitude * RADIANS_PER_DEGREE);
  const getDistance = (zoom: number): number =>
    (CAMERA_DISTANCE_PER_VISIBLE_METER * height * worldMeters) / (WORLD_SIZE * 2 ** zoom);
  return {
    minCenterCoordinateDistance: getDistance(maxZoom),
    maxCenterCoordinateDistance: getDistance(minZoom),
  };
}
