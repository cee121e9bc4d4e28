import { Appearance } from 'react-native';
import type { MapService } from '../map.types';
import type { Unsubscribe } from '../services.types';

/** Long enough for the first screen to be drawn. */
const DELAY_MS = 2000;

/** Unpacks the tiles of the current theme before the first map opens. */
export function scheduleTileUnpacking(map: MapService): Unsubscribe {
  const timeoutId = setTimeout(() => {
    const colorScheme = Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
    // After a failure, the first map that opens tries again and shows the error.
    map.prepareTiles(colorScheme).catch(() => undefined);
  }, DELAY_MS);
  return () => clearTimeout(timeoutId);
}
