import { useEffect } from 'react';
import { useMap } from 'react-leaflet';
import { TileLayer, type Coords } from 'leaflet';
import initSqlJs, { type Database } from 'sql.js';
import sqliteBinary from 'sql.js/dist/sql-wasm-browser.wasm';
import type { ColorScheme } from '@rambla/tokens';
import { bundledCity } from '@/services/bundledCity';
import { fetchAsset } from '../browser/fetchAsset';

const databasesBySource = new Map<string, Database>();

export async function openTileDatabase(colorScheme: ColorScheme): Promise<string> {
  if (!databasesBySource.has(colorScheme)) {
    const [wasmBinary, tileBytes] = await Promise.all([
      fetchAsset(sqliteBinary),
      fetchAsset(bundledCity.tileAssets[colorScheme]),
    ]);
    const { Database } = await initSqlJs({ wasmBinary });
    databasesBySource.set(colorScheme, new Database(new Uint8Array(tileBytes)));
  }
  return colorScheme;
}

function createTileUrl(source: string, { x, y, z }: Coords): string {
  const results = databasesBySource
    .get(source)
    ?.exec(
      'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      [z, x, 2 ** z - 1 - y],
    );
  const tileData = results?.[0]?.values[0]?.[0] as Uint8Array<ArrayBuffer> | undefined;
  return tileData ? URL.createObjectURL(new Blob([tileData], { type: 'image/png' })) : '';
}

export function BrowserTileLayer({ source }: Readonly<{ source: string }>): null {
  const map = useMap();
  useEffect(() => {
    const { maxZoom, minZoom } = bundledCity.tileSet;
    const layer = new TileLayer('', {
      minNativeZoom: minZoom,
      maxNativeZoom: maxZoom,
      maxZoom: 22,
    });
    layer.getTileUrl = (coords) => createTileUrl(source, coords);
    layer.on('tileload', ({ tile }) => URL.revokeObjectURL(tile.src));
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, source]);
  return null;
}
