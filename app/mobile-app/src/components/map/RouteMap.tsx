import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBounds, type Coordinates } from '@rambla/core';
import { useServices } from '@/hooks/useAppContext';
import { useColors } from '@/theme';
import { toLatLng, type CameraTarget, type MapPadding } from './camera';
import { CityMap } from './CityMap';
import { RoutePin, type RoutePinProps } from './RoutePin';
import { UserMarker } from './UserMarker';

const MARGIN = 36;
/** Also keeps a pin above the map's credit. */
const BOTTOM_MARGIN = 48;
const MAX_FIT_ZOOM = 17;

export interface RouteLineProps {
  points: readonly Coordinates[];
  /** For a leg that leaves the walking graph. */
  isDashed?: boolean;
  /** For a leg that is already walked. */
  isMuted?: boolean;
}

function RouteLine({ points, isDashed, isMuted }: Readonly<RouteLineProps>): ReactElement {
  const { Polyline } = useServices().map;
  const colors = useColors();
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  const color = isMuted ? colors.outline : colors.primary;
  if (isDashed) {
    return <Polyline coordinates={coordinates} color={color} width={4} zIndex={2} isDashed />;
  }
  return (
    <>
      <Polyline coordinates={coordinates} color={colors.card} width={9} zIndex={1} />
      <Polyline coordinates={coordinates} color={color} width={5} zIndex={2} />
    </>
  );
}

interface RouteMapProps {
  lines?: readonly RouteLineProps[];
  pins?: readonly RoutePinProps[];
  userPosition?: Coordinates | null;
  /** The points to show; by default all lines and pins. The camera moves if their bounds change. */
  fitTo?: readonly Coordinates[];
  /** The parts of the map that other content covers. */
  coveredInsets?: Partial<Pick<MapPadding, 'top' | 'bottom'>>;
  isInteractive?: boolean;
}

/** Fills its parent with a map of lines and pins. */
export function RouteMap({
  lines = [],
  pins = [],
  userPosition,
  fitTo = [...lines.flatMap((line) => line.points), ...pins.map((pin) => pin.position)],
  coveredInsets: { top = 0, bottom = 0 } = {},
  isInteractive = true,
}: Readonly<RouteMapProps>): ReactElement {
  const { city } = useServices();
  const { west, south, east, north } = fitTo.length > 0 ? getBounds(fitTo) : city.bounds;
  const target = useMemo<CameraTarget>(
    () => ({
      points: [
        { lat: south, lng: west },
        { lat: north, lng: east },
      ],
      maxZoom: MAX_FIT_ZOOM,
      padding: { top: top + MARGIN, right: MARGIN, bottom: bottom + BOTTOM_MARGIN, left: MARGIN },
    }),
    [west, south, east, north, top, bottom],
  );
  return (
    <View
      aria-hidden={!isInteractive}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
    >
      <CityMap target={target} isInteractive={isInteractive} creditInset={bottom}>
        {lines.map((line, index) => (
          <RouteLine key={`line-${index}`} {...line} />
        ))}
        {pins.map((pin) => (
          <RoutePin key={pin.id} {...pin} />
        ))}
        {userPosition && <UserMarker key="user" position={userPosition} />}
      </CityMap>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
