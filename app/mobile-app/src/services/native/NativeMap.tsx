import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { Marker, Polyline, UrlTile, type default as MapView } from 'react-native-maps';
import type { MapService, MapViewProps, MarkerProps, PolylineProps, TileSet } from '../map.types';

const TILE_SIZE = 512;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [2, 10];

/** The parts of supercluster's API and features that react-native-map-clustering exposes. */
interface ClusterIndex {
  getLeaves(clusterId: number, limit: number): { properties: { identifier: string } }[];
}
interface ClusterFeature {
  id: number;
  geometry: { coordinates: [number, number] };
}

function NativeMapView({
  ref,
  initialRegion,
  minZoom,
  maxZoom,
  isInteractive,
  clustering,
  onReady,
  onPress,
  onRegionChangeComplete,
  children,
}: Readonly<MapViewProps>): ReactElement {
  const mapRef = useRef<MapView>(null);
  const clusterIndexRef = useRef<ClusterIndex>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region, durationMs) => mapRef.current?.animateToRegion(region, durationMs),
  }));

  const renderCluster = ({ id, geometry }: ClusterFeature): ReactElement | undefined => {
    const [longitude, latitude] = geometry.coordinates;
    const leaves = clusterIndexRef.current?.getLeaves(id, Infinity) ?? [];
    return clustering?.renderCluster({
      coordinate: { latitude, longitude },
      markerIds: leaves.map((leaf) => leaf.properties.identifier),
    });
  };

  return (
    <ClusteredMapView
      ref={mapRef as never}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      minZoomLevel={minZoom}
      maxZoomLevel={maxZoom}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      clusteringEnabled={clustering !== undefined}
      radius={clustering?.radius}
      extent={TILE_SIZE / 2}
      spiralEnabled={false}
      animationEnabled={false}
      superClusterRef={clusterIndexRef}
      renderCluster={renderCluster}
      onMapReady={onReady}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
      onRegionChangeComplete={(region) => onRegionChangeComplete(region)}
    >
      {children}
    </ClusteredMapView>
  );
}

interface NativeTileLayerProps {
  /** The `file://` URL of a directory of `{z}/{x}/{y}` files. */
  source: string;
  maxZoom: number;
}

function NativeTileLayer({ source, maxZoom }: Readonly<NativeTileLayerProps>): ReactElement {
  return (
    <UrlTile
      offlineMode
      shouldReplaceMapContent
      urlTemplate={`${source}/{z}/{x}/{y}`}
      tileCachePath={source}
      tileSize={TILE_SIZE}
      maximumNativeZ={maxZoom}
      zIndex={0}
    />
  );
}

function NativeMarker({ onPress, ...markerProps }: Readonly<MarkerProps>): ReactElement {
  return (
    <Marker
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.()}
      {...markerProps}
    />
  );
}

function NativePolyline({
  coordinates,
  color,
  width,
  isDashed,
  zIndex,
}: Readonly<PolylineProps>): ReactElement {
  return (
    <Polyline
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

export function createNativeMapComponents(
  tileSet: TileSet,
): Pick<MapService, 'MapView' | 'TileLayer' | 'Marker' | 'Polyline'> {
  return {
    MapView: NativeMapView,
    TileLayer: ({ source }) => <NativeTileLayer source={source} maxZoom={tileSet.maxZoom} />,
    Marker: NativeMarker,
    Polyline: NativePolyline,
  };
}
