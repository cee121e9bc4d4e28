import { useEffect, useEffectEvent, useMemo, useRef, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Bounds } from '@rambla/core';
import type { MapRegion, MapViewHandle } from '@/services/map.types';
import {
  constrainRegion,
  getTargetRegion,
  panToUncover,
  type CameraTarget,
  type ViewportSize,
} from './camera';

const MOVE_DURATION_MS = 350;

export interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  /** Returns the region that the camera shows or is moving to. */
  getRegion: () => MapRegion;
  handleReady: () => void;
  handleRegionChange: (region: MapRegion) => void;
}

/**
 * Moves the camera whenever `target` changes identity, and keeps it within `bounds`. The region
 * outlives the native map, which is recreated by a theme change and, on Android, by navigation.
 * `size` is `undefined` until the map has been measured.
 */
export function useMapCamera(
  target: CameraTarget,
  size: ViewportSize | undefined,
  bounds: Bounds,
): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const windowSize = useWindowDimensions();
  const targetRegion = getTargetRegion(target, size ?? windowSize);
  const regionRef = useRef(targetRegion);

  const moveToTarget = useEffectEvent(() => {
    const region = target.isPanOnly
      ? panToUncover(regionRef.current, target, size ?? windowSize)
      : targetRegion;
    if (!region) return;
    regionRef.current = region;
    mapRef.current?.animateToRegion(region, durationMs);
  });
  const isMeasured = size !== undefined;
  useEffect(() => moveToTarget(), [target, isMeasured]);

  return useMemo(
    () => ({
      mapRef,
      getRegion: () => regionRef.current,
      handleReady: () => mapRef.current?.animateToRegion(regionRef.current, 0),
      handleRegionChange(region) {
        const constrainedRegion = constrainRegion(region, bounds);
        regionRef.current = constrainedRegion ?? region;
        if (constrainedRegion) mapRef.current?.animateToRegion(constrainedRegion, durationMs);
      },
    }),
    [bounds, durationMs],
  );
}
