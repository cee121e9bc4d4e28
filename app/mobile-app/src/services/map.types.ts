import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { Bounds } from '@rambla/core';
import type { ColorScheme } from '@rambla/tokens';

export interface LatLng {
  latitude: number;
  longitude: number;
}

export interface MapRegion extends LatLng {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapViewHandle {
  animateToRegion(region: MapRegion, durationMs: number): void;
}

export interface MapCluster {
  coordinate: LatLng;
  /** The `identifier` of each marker in the cluster. */
  markerIds: string[];
}

export interface MapClustering {
  radius: number;
  renderCluster(cluster: MapCluster): ReactElement;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  /** In points. */
  height: number;
  /** The height, in points, that other content covers. The provider's logo stays above it. */
  bottomInset: number;
  minZoom: number;
  maxZoom: number;
  isInteractive: boolean;
  /** Clusters the direct children that have a `coordinate` prop. */
  clustering?: MapClustering;
  /** Android calls this again whenever the map's screen returns. */
  onReady(): void;
  onPress?(): void;
  onRegionChangeComplete(region: MapRegion): void;
  children: ReactNode;
}

/** A marker is centred on `coordinate`. Its `children` are drawn once, until its key changes. */
export interface MarkerProps {
  coordinate: LatLng;
  identifier?: string;
  image?: number;
  zIndex?: number;
  onPress?(): void;
  children?: ReactNode;
  testID?: string;
}

export interface PolylineProps {
  coordinates: LatLng[];
  color: string;
  width: number;
  isDashed?: boolean;
  zIndex: number;
}

/** The manifest that the city builder writes beside the tiles. */
export interface TileSet {
  version: string;
  minZoom: number;
  maxZoom: number;
  bounds: Bounds;
}

export interface MapService {
  tileSet: TileSet;
  /** Makes the bundled tiles readable, and resolves to the `source` for `TileLayer`. */
  prepareTiles(colorScheme: ColorScheme): Promise<string>;
  MapView: ComponentType<MapViewProps>;
  TileLayer: ComponentType<{ source: string }>;
  Marker: ComponentType<MarkerProps>;
  Polyline: ComponentType<PolylineProps>;
}
