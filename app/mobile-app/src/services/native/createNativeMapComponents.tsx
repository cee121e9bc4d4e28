import type { MapService, TileSet } from '../map.types';
import { NativeMapView } from './NativeMap';
import { NativeMarker, NativePolyline, NativeTileLayer } from './NativeMapLayers';

/** With Metro's inline requires, the `MapView` wrapper defers the map libraries until a map renders. */
export function createNativeMapComponents(
  tileSet: TileSet,
): Pick<MapService, 'MapView' | 'TileLayer' | 'Marker' | 'Polyline'> {
  return {
    MapView: (props) => <NativeMapView {...props} />,
    TileLayer: ({ source }) => <NativeTileLayer source={source} maxZoom={tileSet.maxZoom} />,
    Marker: NativeMarker,
    Polyline: NativePolyline,
  };
}
