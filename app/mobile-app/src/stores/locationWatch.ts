import type { LocationFix } from '@/services/location.types';
import type { AppServices, Unsubscribe } from '@/services/services.types';

export type LocationAccuracy = 'balanced' | 'high';

interface WatchListeners {
  /** Receives a position that the platform had cached before the watch started. */
  onCachedFix(fix: LocationFix): void;
  onLiveFix(fix: LocationFix): void;
  onError(): void;
}

/** Watches the position and tells cached fixes from live ones. */
export function startLocationWatch(
  { location, clock }: Pick<AppServices, 'location' | 'clock'>,
  accuracy: LocationAccuracy,
  { onCachedFix, onLiveFix, onError }: WatchListeners,
): Unsubscribe {
  const startedAtMs = clock.getNow().getTime();
  let firstTimestampMs: number | undefined;
  let isStopped = false;

  location.getLastKnownFix().then(
    (fix) => {
      if (fix && !isStopped && firstTimestampMs === undefined) onCachedFix(fix);
    },
    // The last known fix only shortens the wait. The watch reports real failures.
    () => undefined,
  );

  const unsubscribe = location.watchPosition(
    accuracy,
    (fix) => {
      if (isStopped) return;
      firstTimestampMs ??= fix.timestampMs;
      // A watch can open with a cached fix. Any later fix is live, even if the device clock is fast.
      const isLive = fix.timestampMs >= startedAtMs || fix.timestampMs > firstTimestampMs;
      (isLive ? onLiveFix : onCachedFix)(fix);
    },
    () => {
      if (!isStopped) onError();
    },
  );

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
