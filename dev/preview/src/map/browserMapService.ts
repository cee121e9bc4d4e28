// The wrappers defer loading Leaflet until a map is shown.
import { createElement } from 'react';
import { bundledCity } from '@/services/bundledCity';
import type { MapService } from '@/services/map.types';
import { BrowserMapView } from './BrowserMapView';
import { BrowserMarker, BrowserPolyline } from './BrowserOverlays';
import { BrowserTileLayer, openTileDatabase } from './BrowserTileLayer';

/** The map primitives, drawn by Leaflet from the tiles that the phone uses. */
export const browserMapService: MapService = {
  tileSet: bundledCity.tileSet,
  prepareTiles: (colorScheme) => openTileDatabase(colorScheme),
  MapView: (props) => createElement(BrowserMapView, props),
  TileLayer: (props) => createElement(BrowserTileLayer, props),
  Marker: (props) => createElement(BrowserMarker, props),
  Polyline: (props) => createElement(BrowserPolyline, props),
};
