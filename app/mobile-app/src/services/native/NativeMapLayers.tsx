import { useMemo, type ReactElement } from 'react';
import { Image, PixelRatio, Platform } from 'react-native';
import { Marker, Polyline, UrlTile } from 'react-native-maps';
import type { MarkerProps, PolylineProps } from '../map.types';

const TILE_SIZE = 512;

/** On a 3x screen, iOS requests tiles above the camera's zoom, and by default stops at 21. */
const MAX_REQUESTED_TILE_ZOOM = 22;

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Android measures the gap between its dots in pixels; iOS measures it in points. */
const DASH_PATTERN =
  Platform.OS === 'android' ? [1, PixelRatio.getPixelSizeForLayoutSize(4)] : [1, 8];

interface NativeTileLayerProps {
  /** The `file://` URL of a directory of `{z}/{x}/{y}` files. */
  source: string;
  maxZoom: number;
}

export function NativeTileLayer({ source, maxZoom }: Readonly<NativeTileLayerProps>): ReactElement {
  return (
    <UrlTile
      offlineMode
      shouldReplaceMapContent
      urlTemplate={`${source}/{z}/{x}/{y}`}
      tileCachePath={source}
      tileSize={TILE_SIZE}
      maximumNativeZ={maxZoom}
      maximumZ={MAX_REQUESTED_TILE_ZOOM}
      zIndex={0}
    />
  );
}

export function NativeMarker({
  image,
  onPress,
  children,
  ...markerProps
}: Readonly<MarkerProps>): ReactElement {
  // On iOS the `image` prop loads through the legacy bridge, which React Native no longer compiles:
  // https://github.com/react-native-maps/react-native-maps/issues/5912
  const isImageChild = image !== undefined && Platform.OS === 'ios';
  return (
    <Marker
      anchor={CENTER_ANCHOR}
      image={isImageChild ? undefined : image}
      // Android draws children into a bitmap. It stops tracking a few frames after their layout.
      tracksViewChanges={image === undefined}
      stopPropagation
      onPress={() => onPress?.()}
      {...markerProps}
    >
      {isImageChild ? <Image source={image} /> : children}
    </Marker>
  );
}

export function NativePolyline({
  coordinates,
  color,
  width,
  isDashed,
  zIndex,
}: Readonly<PolylineProps>): ReactElement {
  // A changed line is mounted again, because Android restores a line's first props when its screen
  // returns: https://github.com/react-native-maps/react-native-maps/issues/5901
  const key = useMemo(
    () => JSON.stringify([coordinates, color, width, isDashed]),
    [coordinates, color, width, isDashed],
  );
  return (
    <Polyline
      key={key}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
    />
  );
}
