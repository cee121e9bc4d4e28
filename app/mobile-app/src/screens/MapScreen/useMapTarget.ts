import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Coordinates } from '@rambla/core';
import { maxFontScales } from '@rambla/tokens';
import type { CameraTarget, MapPadding } from '@/components/map/camera';
import { useServices } from '@/hooks/useAppContext';

const DISTRICT_ZOOM = 16;
const STREET_ZOOM = 17;
const VENUE_ZOOM = 18;
/** Between two levels: clusters follow the rounded-down zoom, and a native camera is inexact. */
export const BUILDING_ZOOM = 19.5;

/** Keeps a target clear of the toolbar and the tab bar. */
const PADDING = { top: 140, right: 48, bottom: 160, left: 48 };
/** At the default text size. */
const VENUE_CARD_HEIGHT = 180;

function getPaddingWithVenueCard(fontScale: number): MapPadding {
  return {
    ...PADDING,
    bottom: PADDING.bottom + VENUE_CARD_HEIGHT * Math.min(fontScale, maxFontScales.body),
  };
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
export function useMapTarget(userPosition: Coordinates | null): MapTarget {
  const { city } = useServices();
  const { fontScale } = useWindowDimensions();
  const [target, setTarget] = useState<CameraTarget>({
    points: [userPosition ?? city.center],
    maxZoom: userPosition ? STREET_ZOOM : DISTRICT_ZOOM,
    padding: PADDING,
  });
  const [isWaitingForUser, setIsWaitingForUser] = useState(false);

  const showPoints = useCallback((points: readonly Coordinates[], maxZoom: number) => {
    setIsWaitingForUser(false);
    setTarget({ points, maxZoom, padding: PADDING });
  }, []);

  const showVenuePoint = useCallback(
    (point: Coordinates) => {
      setIsWaitingForUser(false);
      setTarget({
        points: [point],
        maxZoom: VENUE_ZOOM,
        padding: getPaddingWithVenueCard(fontScale),
      });
    },
    [fontScale],
  );

  const uncoverPoint = useCallback(
    (point: Coordinates) => {
      setIsWaitingForUser(false);
      setTarget((previousTarget) => ({
        ...previousTarget,
        points: [point],
        padding: getPaddingWithVenueCard(fontScale),
        isPanOnly: true,
      }));
    },
    [fontScale],
  );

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
