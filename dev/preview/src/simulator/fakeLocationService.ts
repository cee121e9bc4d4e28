import type { LocationAccess, LocationFix, LocationService } from '@/services/location.types';
import type { Unsubscribe } from '@/services/services.types';
import {
  getSimulatedNow,
  acquireCounter,
  recordEvent,
  subscribeToKeys,
  type Simulator,
  type SimulatorState,
} from './simulator';

export function createFakeLocationService(simulator: Simulator): LocationService {
  function getAccess(): LocationAccess {
    const { permission, isServiceEnabled, isPrecise } = simulator.getState();
    return { permission, isServiceEnabled, isPrecise };
  }

  function getFix(): LocationFix | null {
    const { position, accuracyMeters, permission, isServiceEnabled } = simulator.getState();
    if (!position || permission !== 'granted' || !isServiceEnabled) return null;
    const { lat, lng } = position;
    return { lat, lng, accuracyMeters, timestampMs: getSimulatedNow(simulator).getTime() };
  }

  /** Like a real sensor, delivers its first reading asynchronously. */
  function watchSensor(
    counter: 'positionWatchCount' | 'headingWatchCount',
    keys: (keyof SimulatorState)[],
    emitReading: () => void,
  ): Unsubscribe {
    let isWatching = true;
    void Promise.resolve().then(() => isWatching && emitReading());
    const releaseCounter = acquireCounter(simulator, counter);
    const unsubscribe = subscribeToKeys(simulator, keys, emitReading);
    return () => {
      isWatching = false;
      unsubscribe();
      releaseCounter();
    };
  }

  return {
    getAccess: async () => getAccess(),
    async requestAccess() {
      const { permission, promptAnswer } = simulator.getState();
      if (permission === 'undetermined') {
        recordEvent(simulator, 'permissionPrompt');
        simulator.setState({ permission: promptAnswer });
      }
      return getAccess();
    },
    getLastKnownFix: async () => null,
    watchPosition: (_accuracy, onFix) =>
      watchSensor('positionWatchCount', ['position', 'accuracyMeters', 'clockInstant'], () => {
        const fix = getFix();
        if (fix) onFix(fix);
      }),
    watchHeading: (onReading) =>
      watchSensor('headingWatchCount', ['headingDegrees'], () => {
        const { headingDegrees } = simulator.getState();
        if (headingDegrees === null) return;
        onReading({ trueHeading: headingDegrees, magneticHeading: headingDegrees });
      }),
  };
}
