import { Children, memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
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
import { useMapCamera } from './useMapCamera';

/** The camera zooms this many levels past the last tiles, which are then scaled up. */
const OVERZOOM_LEVEL_COUNT = 2;

interface MapCanvasProps {
  /** The camera moves when this changes identity. */
  target: CameraTarget;
  isInteractive?: boolean;
  clustering?: MapClustering;
  onPress?: () => void;
  children: ReactNode;
}

interface MapCanvasState {
  tileSource: string;
  size: ViewportSize;
}

/** Memoised: react-native-map-clustering rebuilds its index on each render. */
const MapCanvas = memo(function MapCanvas({
  target,
  isInteractive = true,
  clustering,
  onPress,
  children,
  tileSource,
  size,
}: Readonly<MapCanvasProps & MapCanvasState>): ReactElement {
  const { map, city } = useServices();
  const camera = useMapCamera(target, size, city.bounds);
  // The clustering library finds markers by child index, so the other children come first.
  const layers = useMemo(
    () => [<map.TileLayer key="tiles" source={tileSource} />, Children.toArray(children)],
    [map, tileSource, children],
  );
  return (
    <map.MapView
      ref={camera.mapRef}
      initialRegion={camera.initialRegion}
      minZoom={map.tileSet.minZoom}
      maxZoom={map.tileSet.maxZoom + OVERZOOM_LEVEL_COUNT}
      isInteractive={isInteractive}
      clustering={clustering}
      onReady={camera.handleReady}
      onPress={onPress}
      onRegionChangeComplete={camera.handleRegionChange}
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

interface CityMapProps extends MapCanvasProps {
  /** Lifts the credit above content that covers the bottom of the map. */
  creditInset?: number;
}

/** Fills its parent with the bundled map of the city. */
export function CityMap({ creditInset = 0, ...canvasProps }: Readonly<CityMapProps>): ReactElement {
  const colors = useColors();
  const colorScheme = useScheme();
  const { source, hasFailed, retry } = useTileSource(colorScheme);
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<ViewportSize>(windowSize);
  return (
    <View
      testID="city-map"
      style={[StyleSheet.absoluteFill, { backgroundColor: mapColors[colorScheme].land }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {source ? (
        <MapCanvas key={source} tileSource={source} size={size} {...canvasProps} />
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
