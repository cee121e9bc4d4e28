import type { City } from '../city';
import type { Bounds } from '../geo';

export interface TileSetInfo {
  version: string;
  minZoom: number;
  maxZoom: number;
  bounds: Bounds;
}

/** The response body of `GET /admin/api/city`. */
export interface CityInfo extends City {
  tiles: TileSetInfo;
}
