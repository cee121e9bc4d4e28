import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { mapColors, spacing } from '@rambla/tokens';
import { Button, Text, YStack } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useTileSource } from '@/hooks/useTileSource';
import { commonStrings } from '@/i18n/common.strings';
import { mapStrings } from '@/i18n/map.strings';
import type { MapClustering } from '@/services/map.types';
import { useColors, useScheme } from '@/theme';
import type { CameraTarget, ViewportSize } from './camera';
import { useMapCamera, type MapCamera } from './useMapCamera';

/** The camera zooms this many levels past the last tiles, which are then scaled up. */
const OVERZOOM_LEVEL_COUNT = 2.5;

interface MapContentProps {
  isInteractive?: boolean;
  /** Applies only where it is above the lowest zoom of the tiles. */
  minZoom?: number;
  clustering?: MapClustering;
  onPress?: () => void;
  children: ReactNode;
}

interface MapCanvasProps extends MapContentProps {
  camera: MapCamera;
  tileSource: string;
  height: number;
  bottomInset: number;
}

/** Memoised: react-native-map-clustering rebuilds its index whenever its children change. */
const MapCanvas = memo(function MapCanvas({
  camera: { mapRef, getRegion, handleReady, handleRegionChange },
  tileSource,
  isInteractive = true,
  minZoom = 0,
  children,
  ...mapViewProps
}: Readonly<MapCanvasProps>): ReactElement {
  const { map } = useServices();
  const [initialRegion] = useState(getRegion);
  const layers = useMemo(
    () => [<map.TileLayer key="tiles" source={tileSource} />, children],
    [map, tileSource, children],
  );
  return (
    <map.MapView
      {...mapViewProps}
      ref={mapRef}
      initialRegion={initialRegion}
      minZoom={Math.max(minZoom, map.tileSet.minZoom)}
      maxZoom={map.tileSet.maxZoom + OVERZOOM_LEVEL_COUNT}
      isInteractive={isInteractive}
      onReady={handleReady}
      onRegionChangeComplete={handleRegionChange}
    >
      {layers}
    </map.MapView>
  );
});

function MapPlaceholder({ onRetry }: Readonly<{ onRetry?: () => void }>): ReactElement {
  const { muted } = useColors();
  return (
    <YStack flex={1} gap="$md" padding="$xl" alignItems="center" justifyContent="center">
      {!onRetry && <ActivityIndicator aria-hidden color={muted} />}
      <Text variant="meta" color="muted" align="center">
        {onRetry ? mapStrings.failed : mapStrings.preparing}
      </Text>
      {onRetry && <Button label={commonStrings.retry} size="medium" onPress={onRetry} />}
    </YStack>
  );
}

interface CityMapProps extends MapContentProps {
  /** The camera moves when this changes identity. */
  target: CameraTarget;
  /** Lifts the credit and the map provider's logo above content that covers the bottom of the map. */
  creditInset?: number;
}

/** Fills its parent with the bundled map of the city. */
export function CityMap({
  target,
  creditInset = 0,
  ...contentProps
}: Readonly<CityMapProps>): ReactElement {
  const colors = useColors();
  const colorScheme = useScheme();
  const { source, hasFailed, retry } = useTileSource(colorScheme);
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<ViewportSize>();
  const camera = useMapCamera(target, size, useServices().city.bounds);
  return (
    <View
      testID="city-map"
      style={[StyleSheet.absoluteFill, { backgroundColor: mapColors[colorScheme].land }]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {source ? (
        // react-native-maps passes no label to a marker, so each would be an unnamed stop for
        // VoiceOver and TalkBack. Every screen with a map also lists what its markers show.
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <MapCanvas
            key={source}
            camera={camera}
            tileSource={source}
            height={(size ?? windowSize).height}
            bottomInset={creditInset}
            {...contentProps}
          />
        </View>
      ) : (
        <MapPlaceholder onRetry={hasFailed ? retry : undefined} />
      )}
      <Text
        variant="tab"
        weight="medium"
        color="muted"
        maxFontSizeMultiplier={1.2}
        style={[styles.credit, { bottom: creditInset + spacing.sm, backgroundColor: colors.card }]}
      >
        {mapStrings.credit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: spacing.lg,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
});
