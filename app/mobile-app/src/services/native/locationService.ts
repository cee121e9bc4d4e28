import * as Location from 'expo-location';
import type { LocationAccess, LocationFix, LocationService } from '../location.types';
import type { Unsubscribe } from '../services.types';

const NO_TRUE_HEADING = -1;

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

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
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
        (location) => onFix(toFix(location)),
        (reason) => onError(new Error(reason)),
      ),
      onError,
    ),

  watchHeading: (onReading) =>
    toUnsubscribe(
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        onReading({
          // Android adds the declination without wrapping, so west of north can be negative.
          trueHeading: trueHeading === NO_TRUE_HEADING ? trueHeading : (trueHeading + 360) % 360,
          magneticHeading: magHeading,
        }),
      ),
      // Without readings the app shows the bearing in degrees.
      () => undefined,
    ),
};
