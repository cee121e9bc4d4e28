import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Bounds } from '@rambla/core';
import type { MapRegion, MapViewHandle } from '@/services/map.types';
import { constrainRegion, getTargetRegion, type CameraTarget, type ViewportSize } from './camera';

const MOVE_DURATION_MS = 350;

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialRegion: MapRegion;
  handleReady: () => void;
  handleRegionChange: (region: MapRegion) => void;
}

/** Moves the camera whenever `target` changes identity, and keeps it within `bounds`. */
export function useMapCamera(target: CameraTarget, size: ViewportSize, bounds: Bounds): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  // Android rejects a duration of 0.
  const durationMs = useReducedMotion() ? 1 : MOVE_DURATION_MS;
  const [initialRegion] = useState(() => getTargetRegion(target, size));
  const [isReady, setIsReady] = useState(false);
  const appliedTargetRef = useRef(target);

  useEffect(() => {
    if (!isReady || appliedTargetRef.current === target) return;
    appliedTargetRef.current = target;
    mapRef.current?.animateToRegion(getTargetRegion(target, size), durationMs);
  }, [isReady, target, size, durationMs]);

  const handleReady = useCallback(() => setIsReady(true), []);
  const handleRegionChange = useCallback(
    (region: MapRegion) => {
      const constrainedRegion = constrainRegion(region, bounds);
      if (constrainedRegion) mapRef.current?.animateToRegion(constrainedRegion, durationMs);
    },
    [bounds, durationMs],
  );

  return { mapRef, initialRegion, handleReady, handleRegionChange };
}
