import type { City } from '@rambla/core';
import type { ColorScheme } from '@rambla/tokens';
import cityConfig from '../../../../cities/montevideo/city.json';
import darkTiles from '../../../../cities/montevideo/generated/tiles-dark.db';
import lightTiles from '../../../../cities/montevideo/generated/tiles-light.db';
import tileSet from '../../../../cities/montevideo/generated/tiles.json';
import walkingGraphAsset from '../../../../cities/montevideo/generated/walking-graph.bin';
import type { TileSet } from './map.types';

interface BundledCity {
  city: City;
  tileSet: TileSet;
  tileAssets: Record<ColorScheme, number>;
  walkingGraphAsset: number;
}

/** The city that ships in the app. This is the only file of the app that names it. */
export const bundledCity: BundledCity = {
  city: cityConfig,
  tileSet,
  tileAssets: { light: lightTiles, dark: darkTiles },
  walkingGraphAsset,
};
