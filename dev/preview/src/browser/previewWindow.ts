import { bundledCity } from '@/services/bundledCity';
import { createSimulator, type Simulator } from '../simulator/simulator';

declare global {
  interface Window {
    /** Shared by the workbench and the app's frame. End-to-end tests drive it. */
    simulator?: Simulator;
  }
}

const SETTINGS_KEY = 'phoneSettings';

export const apiBaseUrl: string =
  localStorage.getItem('apiBaseUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

/** The phone's settings outlive a reload, as they outlive a restart of the app. */
function createPersistentSimulator(): Simulator {
  const settings = JSON.parse(sessionStorage.getItem(SETTINGS_KEY) ?? '{}');
  const simulator = createSimulator(bundledCity.city, settings);
  simulator.subscribe((state) => {
    const { position, accuracyMeters, headingDegrees, isOnline, clockInstant } = state;
    const { permission, promptAnswer, isServiceEnabled, isPrecise } = state;
    const environment = { position, accuracyMeters, headingDegrees, isOnline, clockInstant };
    const access = { permission, promptAnswer, isServiceEnabled, isPrecise };
    sessionStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...environment, ...access }));
  });
  return simulator;
}

/** Removes the frame's listeners when it unloads, because `workbenchSimulator` outlives it. */
function connectFrame(workbenchSimulator: Simulator): Simulator {
  return {
    ...workbenchSimulator,
    subscribe(listener) {
      const unsubscribe = workbenchSimulator.subscribe(listener);
      window.addEventListener('pagehide', unsubscribe);
      return unsubscribe;
    },
  };
}

const sharedSimulator = (window.parent.simulator ??= createPersistentSimulator());

export const simulator = window.frameElement ? connectFrame(sharedSimulator) : sharedSimulator;
