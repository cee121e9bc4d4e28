import { useCallback, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Coordinates } from '@rambla/core';
import type { CameraTarget, MapPadding } from '@/components/map/camera';
import { useServices } from '@/hooks/useAppContext';

const DISTRICT_ZOOM = 16;
const STREET_ZOOM = 17;
const VENUE_ZOOM = 18;
/** Between two levels: clusters follow the rounded-down zoom, and a native camera is inexact. */
export const BUILDING_ZOOM = 19.5;

/** Keeps a target clear of the toolbar and the tab bar. */
const PADDING = { top: 140, right: 48, bottom: 160, left: 48 };
/** From the top of the venue card to the centre of the selected marker. */
const MARKER_CLEARANCE = 40;
/** Keeps the selected marker out from under the locate button. */
const SIDE_CLEARANCE = 96;

interface CameraRequest extends Omit<CameraTarget, 'padding'> {
  isAboveVenueCard?: boolean;
}

/** A tall card takes precedence over the toolbar's margin. */
function getPaddingWithVenueCard(cardInset: number, windowHeight: number): MapPadding {
  const bottom = cardInset + MARKER_CLEARANCE;
  const top = Math.min(PADDING.top, windowHeight - bottom);
  return { top, right: SIDE_CLEARANCE, bottom, left: SIDE_CLEARANCE };
}

interface MapTarget {
  target: CameraTarget;
  showPoints: (points: readonly Coordinates[], maxZoom: number) => void;
  /** Centres `point` in the area above the venue card. */
  showVenuePoint: (point: Coordinates) => void;
  /** Pans only if the venue card would cover `point`. */
  uncoverPoint: (point: Coordinates) => void;
  /** Moves to the user's position as soon as there is one. */
  showUser: () => void;
  isWaitingForUser: boolean;
  stopWaitingForUser: () => void;
}

/** The map opens on the user's position if it is already known, and otherwise on the city. */
export function useMapTarget(userPosition: Coordinates | null, cardInset: number): MapTarget {
  const { city } = useServices();
  const { height } = useWindowDimensions();
  const [request, setRequest] = useState<CameraRequest>({
    points: [userPosition ?? city.center],
    maxZoom: userPosition ? STREET_ZOOM : DISTRICT_ZOOM,
  });
  const [isWaitingForUser, setIsWaitingForUser] = useState(false);

  // The card is measured after the request, and the camera then moves again.
  const activeCardInset = request.isAboveVenueCard ? cardInset : undefined;
  const target = useMemo(
    () => ({
      ...request,
      padding: activeCardInset ? getPaddingWithVenueCard(activeCardInset, height) : PADDING,
    }),
    [request, activeCardInset, height],
  );

  const showPoints = useCallback((points: readonly Coordinates[], maxZoom: number) => {
    setIsWaitingForUser(false);
    setRequest({ points, maxZoom });
  }, []);

  const showVenuePoint = useCallback((point: Coordinates) => {
    setIsWaitingForUser(false);
    setRequest({ points: [point], maxZoom: VENUE_ZOOM, isAboveVenueCard: true });
  }, []);

  const uncoverPoint = useCallback((point: Coordinates) => {
    setIsWaitingForUser(false);
    setRequest(({ maxZoom }) => ({
      points: [point],
      maxZoom,
      isAboveVenueCard: true,
      isPanOnly: true,
    }));
  }, []);

  useEffect(() => {
    if (isWaitingForUser && userPosition) showPoints([userPosition], STREET_ZOOM);
  }, [isWaitingForUser, userPosition, showPoints]);

  return {
    target,
    showPoints,
    showVenuePoint,
    uncoverPoint,
    showUser: () => setIsWaitingForUser(true),
    isWaitingForUser,
    stopWaitingForUser: useCallback(() => setIsWaitingForUser(false), []),
  };
}
