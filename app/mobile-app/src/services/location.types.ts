import type { Coordinates } from '@rambla/core';
import type { Unsubscribe } from './services.types';

export interface LocationAccess {
  permission: 'undetermined' | 'granted' | 'denied';
  isServiceEnabled: boolean;
  isPrecise: boolean;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number | null;
  timestampMs: number;
}

export interface HeadingReading {
  /** -1 where the platform has no true heading. */
  trueHeading: number;
  magneticHeading: number;
}

export interface LocationService {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  getLastKnownFix(): Promise<LocationFix | null>;
  watchPosition(
    accuracy: 'balanced' | 'high',
    onFix: (fix: LocationFix) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** On a device without a compass, `onReading` is never called. */
  watchHeading(onReading: (reading: HeadingReading) => void): Unsubscribe;
}
