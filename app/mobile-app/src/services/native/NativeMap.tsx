import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import type { MapViewProps } from '../map.types';
import { getCameraZoomRange, scaleRegionHeight } from './mapGeometry';
import { useMapRecovery } from './useMapRecovery';

/** The library clusters one zoom level below the camera, where a tile covers 512 points. */
const CLUSTER_EXTENT = 512;

/** iOS can report a marker's tap again as a map press, after it has ruled out a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 500;

/** The parts of supercluster's API and features that react-native-map-clustering exposes. */
interface ClusterIndex {
  getLeaves(clusterId: number, limit: number): { properties: { identifier: string } }[];
}
interface ClusterFeature {
  id: number;
  geometry: { coordinates: [number, number] };
}

export function NativeMapView({
  ref,
  initialRegion,
  height,
  bottomInset,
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
  const markerPressTimeMsRef = useRef(0);
  const { mapKey, markReady } = useMapRecovery();

  // The native maps exclude `mapPadding` from the regions that they take and report.
  const uncoveredRatio = Math.max(1, height - bottomInset) / height;
  useImperativeHandle(ref, () => ({
    animateToRegion: (region, durationMs) =>
      mapRef.current?.animateToRegion(scaleRegionHeight(region, uncoveredRatio), durationMs),
  }));

  const renderCluster = ({ id, geometry }: ClusterFeature): ReactElement | undefined => {
    const [longitude, latitude] = geometry.coordinates;
    const leaves = clusterIndexRef.current?.getLeaves(id, Infinity) ?? [];
    return clustering?.renderCluster({
      coordinate: { latitude, longitude },
      markerIds: leaves.map((leaf) => leaf.properties.identifier),
    });
  };

  const platformProps =
    Platform.OS === 'android'
      ? { mapType: 'none' as const, minZoomLevel: minZoom, maxZoomLevel: maxZoom }
      : { cameraZoomRange: getCameraZoomRange({ initialRegion, height, minZoom, maxZoom }) };

  return (
    <ClusteredMapView
      key={mapKey}
      {...platformProps}
      ref={mapRef as never}
      style={StyleSheet.absoluteFill}
      initialRegion={scaleRegionHeight(initialRegion, uncoveredRatio)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      clusteringEnabled={clustering !== undefined}
      radius={clustering?.radius}
      extent={CLUSTER_EXTENT}
      spiralEnabled={false}
      animationEnabled={false}
      superClusterRef={clusterIndexRef}
      renderCluster={renderCluster}
      onMapReady={() => {
        markReady();
        onReady();
      }}
      onMarkerPress={() => {
        markerPressTimeMsRef.current = Date.now();
      }}
      onPress={() => {
        if (Date.now() - markerPressTimeMsRef.current > DOUBLE_TAP_TIMEOUT_MS) onPress?.();
      }}
      onRegionChangeComplete={(region) =>
        onRegionChangeComplete(scaleRegionHeight(region, 1 / uncoveredRatio))
      }
    >
      {children}
    </ClusteredMapView>
  );
}
