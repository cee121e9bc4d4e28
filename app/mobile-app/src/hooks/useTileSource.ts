import { useEffect, useState } from 'react';
import type { ColorScheme } from '@rambla/tokens';
import { useServices } from './useAppContext';

interface TileSourceResult {
  colorScheme: ColorScheme;
  source?: string;
}

interface TileSourceState {
  /** `undefined` until the tiles of `colorScheme` are ready. */
  source: string | undefined;
  hasFailed: boolean;
  retry: () => void;
}

export function useTileSource(colorScheme: ColorScheme): TileSourceState {
  const { map } = useServices();
  const [result, setResult] = useState<TileSourceResult>();
  const isPending = result?.colorScheme !== colorScheme;

  useEffect(() => {
    if (!isPending) return;
    let isCurrent = true;
    void map
      .prepareTiles(colorScheme)
      .catch(() => undefined)
      .then((source) => isCurrent && setResult({ colorScheme, source }));
    return () => {
      isCurrent = false;
    };
  }, [map, colorScheme, isPending]);

  return {
    source: isPending ? undefined : result.source,
    hasFailed: !isPending && result.source === undefined,
    retry: () => setResult(undefined),
  };
}
