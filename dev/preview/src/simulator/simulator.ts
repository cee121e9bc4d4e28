import { createStore, type StoreApi } from 'zustand/vanilla';
import type { City, Coordinates } from '@rambla/core';
import type { LocationAccess } from '@/services/location.types';
import type { PushMessage } from '@/services/services.types';

/** The simulated phone's environment and system settings. */
export interface PhoneSettings extends LocationAccess {
  /** `null` simulates a phone without a fix. */
  position: Coordinates | null;
  accuracyMeters: number | null;
  /** `null` simulates a phone without a compass. */
  headingDegrees: number | null;
  /** What the user chooses in the system's permission prompt. */
  promptAnswer: 'granted' | 'denied';
  isOnline: boolean;
  isInForeground: boolean;
  /** An ISO instant at which the clock is frozen. `null` follows the real clock. */
  clockInstant: string | null;
}

/** Something that the app asked the phone to do. */
export interface PhoneEvent {
  type: 'haptic' | 'openUrl' | 'openSettings' | 'permissionPrompt' | 'copy' | 'share' | 'shareFile';
  value: string;
}

export interface SimulatorState extends PhoneSettings {
  events: PhoneEvent[];
  positionWatchCount: number;
  headingWatchCount: number;
  keepAwakeCount: number;
  /** Setting a new object delivers it through the push service. */
  pushMessage: PushMessage | null;
  /** Setting a new object delivers it through the linking service. */
  incomingLink: { url: string } | null;
}

export type Simulator = StoreApi<SimulatorState>;

export function createSimulator(city: City, settings: Partial<PhoneSettings> = {}): Simulator {
  return createStore<SimulatorState>(() => ({
    position: city.center,
    accuracyMeters: 5,
    headingDegrees: 0,
    permission: 'granted',
    promptAnswer: 'granted',
    isServiceEnabled: true,
    isPrecise: true,
    isOnline: true,
    isInForeground: true,
    clockInstant: null,
    events: [],
    positionWatchCount: 0,
    headingWatchCount: 0,
    keepAwakeCount: 0,
    pushMessage: null,
    incomingLink: null,
    ...settings,
  }));
}

export function getSimulatedNow(simulator: Simulator): Date {
  const { clockInstant } = simulator.getState();
  return clockInstant ? new Date(clockInstant) : new Date();
}

export function recordEvent(simulator: Simulator, type: PhoneEvent['type'], value = ''): void {
  simulator.setState(({ events }) => ({ events: [...events, { type, value }] }));
}

/** Calls `listener` after a change of any of `keys`. */
export function subscribeToKeys(
  simulator: Simulator,
  keys: readonly (keyof SimulatorState)[],
  listener: (state: SimulatorState) => void,
): () => void {
  return simulator.subscribe((state, previousState) => {
    if (keys.some((key) => state[key] !== previousState[key])) listener(state);
  });
}

/** Increments `counter` until the returned function is called. */
export function acquireCounter(
  simulator: Simulator,
  counter: 'positionWatchCount' | 'headingWatchCount' | 'keepAwakeCount',
): () => void {
  simulator.setState((state) => ({ [counter]: state[counter] + 1 }));
  return () => simulator.setState((state) => ({ [counter]: state[counter] - 1 }));
}
