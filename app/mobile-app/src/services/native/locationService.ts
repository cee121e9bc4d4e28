import * as Location from 'expo-location';
import type {
  HeadingReading,
  LocationAccess,
  LocationFix,
  LocationService,
} from '../location.types';
import type { Unsubscribe } from '../services.types';

const NO_TRUE_HEADING = -1;
const HEADING_RESTART_DELAY_MS = 2000;

const WATCH_OPTIONS = {
  balanced: { accuracy: Location.Accuracy.High, timeInterval: 5000, distanceInterval: 10 },
  high: { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 },
};

async function toAccess(response: Location.LocationPermissionResponse): Promise<LocationAccess> {
  return {
    permission: response.status,
    isServiceEnabled: await Location.hasServicesEnabledAsync(),
    isPrecise: response.ios?.accuracy !== 'reduced' && response.android?.accuracy !== 'coarse',
  };
}

/** Returns null for a negative accuracy, which marks the coordinates as invalid on iOS. */
function toFix({ coords, timestamp }: Location.LocationObject): LocationFix | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestampMs: timestamp,
  };
}

/** A watch starts asynchronously, and can be stopped before it has started. */
function toUnsubscribe(
  pendingSubscription: Promise<Location.LocationSubscription>,
  onError: (error: Error) => void,
): Unsubscribe {
  const subscription = pendingSubscription.catch(onError);
  return () => void subscription.then((startedSubscription) => startedSubscription?.remove());
}

function toReading({ trueHeading, magHeading }: Location.LocationHeadingObject): HeadingReading {
  return {
    // Android adds the declination without wrapping, so west of north can be negative.
    trueHeading: trueHeading === NO_TRUE_HEADING ? trueHeading : (trueHeading + 360) % 360,
    magneticHeading: magHeading,
  };
}

/** iOS ends the watch on magnetic interference, so a compass that has worked is started again. */
function watchHeading(onReading: (reading: HeadingReading) => void): Unsubscribe {
  let hasReading = false;
  let isStopped = false;
  let stopWatch: Unsubscribe;

  function restartWatch(): void {
    if (isStopped) return;
    stopWatch();
    startWatch();
  }

  function startWatch(): void {
    const pendingSubscription = Location.watchHeadingAsync(
      (heading) => {
        hasReading = true;
        onReading(toReading(heading));
      },
      () => {
        if (hasReading) setTimeout(restartWatch, HEADING_RESTART_DELAY_MS);
      },
    );
    // Without readings the app shows the bearing in degrees.
    stopWatch = toUnsubscribe(pendingSubscription, () => undefined);
  }

  startWatch();
  return () => {
    isStopped = true;
    stopWatch();
  };
}

export const locationService: LocationService = {
  getAccess: () => Location.getForegroundPermissionsAsync().then(toAccess),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(toAccess),

  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toFix(location);
  },

  watchPosition: (accuracy, onFix, onError) =>
    toUnsubscribe(
      Location.watchPositionAsync(
        { ...WATCH_OPTIONS[accuracy], mayShowUserSettingsDialog: false },
        (location) => {
          const fix = toFix(location);
          if (fix) onFix(fix);
        },
        (reason) => onError(new Error(reason)),
      ),
      onError,
    ),

  watchHeading,
};
