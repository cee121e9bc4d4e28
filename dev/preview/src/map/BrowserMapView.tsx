import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { MapContainer, useMapEvents } from 'react-leaflet';
import type { LatLngBoundsLiteral } from 'leaflet';
import type { MapRegion, MapViewProps } from '@/services/map.types';
import { BrowserClusters } from './BrowserClusters';

/** The layout rules that Leaflet needs. Metro cannot bundle the images of its full stylesheet. */
const LEAFLET_STYLES = `
  .leaflet-container { overflow: hidden; touch-action: none; user-select: none; outline: none; }
  .leaflet-grab { cursor: grab; }
  .leaflet-pane, .leaflet-pane > svg, .leaflet-layer, .leaflet-tile-container, .leaflet-tile,
  .leaflet-marker-icon { position: absolute; top: 0; left: 0; }
  .leaflet-tile, .leaflet-pane > svg { pointer-events: none; }
  .leaflet-tile { visibility: hidden; mix-blend-mode: plus-lighter; }
  .leaflet-tile-loaded { visibility: inherit; }
  .leaflet-tile-pane { z-index: 1; }
  .leaflet-overlay-pane { z-index: 2; }
  .leaflet-marker-pane { z-index: 3; cursor: pointer; }
  .leaflet-zoom-animated { transform-origin: 0 0; }
  .leaflet-zoom-anim .leaflet-zoom-animated { transition: transform 0.25s ease-out; }
`;

function toLeafletBounds(region: MapRegion): LatLngBoundsLiteral {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return [
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
  ];
}

function MapEvents({
  ref,
  onReady,
  onPress,
  onRegionChangeComplete,
}: Readonly<MapViewProps>): null {
  const map = useMapEvents({
    click: () => onPress?.(),
    moveend() {
      const bounds = map.getBounds();
      onRegionChangeComplete({
        latitude: map.getCenter().lat,
        longitude: map.getCenter().lng,
        latitudeDelta: bounds.getNorth() - bounds.getSouth(),
        longitudeDelta: bounds.getEast() - bounds.getWest(),
      });
    },
  });
  useImperativeHandle(ref, () => ({
    animateToRegion(region, durationMs) {
      // A hidden screen has no size in the browser, and Leaflet cannot fit bounds into it.
      if (map.getContainer().clientWidth === 0) return;
      map.fitBounds(toLeafletBounds(region), { animate: durationMs > 1 });
    },
  }));
  useEffect(() => onReady(), [onReady]);
  useEffect(() => {
    const container = map.getContainer();
    const observer = new ResizeObserver(() => container.clientWidth > 0 && map.invalidateSize());
    observer.observe(container);
    return () => observer.disconnect();
  }, [map]);
  return null;
}

export function BrowserMapView(props: Readonly<MapViewProps>): ReactElement {
  const { initialRegion, minZoom, maxZoom, isInteractive, clustering, children } = props;
  return (
    <MapContainer
      bounds={toLeafletBounds(initialRegion)}
      minZoom={minZoom}
      maxZoom={maxZoom}
      zoomSnap={0.05}
      dragging={isInteractive}
      keyboard={false}
      scrollWheelZoom={isInteractive}
      doubleClickZoom={isInteractive}
      zoomControl={false}
      attributionControl={false}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: 'none' }}
    >
      <style>{LEAFLET_STYLES}</style>
      <MapEvents {...props} />
      {clustering ? (
        <BrowserClusters clustering={clustering}>{children}</BrowserClusters>
      ) : (
        children
      )}
    </MapContainer>
  );
}
