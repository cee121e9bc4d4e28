import { isFarOutsideCity, type Bounds } from '@rambla/core';
import type { LocationAccess, LocationFix } from '@/services/location.types';

export type LocationStatus =
  /** The first permission check has not returned yet. */
  | 'checking'
  | 'notAsked'
  | 'denied'
  | 'servicesOff'
  /** Access is granted, but the platform reported an error before any fix. */
  | 'failed'
  | 'searching'
  | 'outsideCity'
  | 'approximate'
  | 'ready';

export interface LocationSnapshot {
  access: LocationAccess | null;
  /** The most recent position of any quality. It may predate the current watch. */
  fix: LocationFix | null;
  /** An accurate position from the current watch. Only this one may decide an arrival. */
  trustedFix: LocationFix | null;
  hasFailed: boolean;
}

export function isAccessUsable(access: LocationAccess | null): boolean {
  return access?.permission === 'granted' && access.isServiceEnabled;
}

export function getLocationStatus(
  { access, fix, hasFailed }: LocationSnapshot,
  cityBounds: Bounds,
): LocationStatus {
  if (!access) return hasFailed ? 'failed' : 'checking';
  // iOS reports every app as denied while Location Services are off.
  if (!access.isServiceEnabled) return 'servicesOff';
  if (access.permission === 'undetermined') return 'notAsked';
  if (access.permission === 'denied') return 'denied';
  if (!fix) return hasFailed ? 'failed' : 'searching';
  if (isFarOutsideCity(fix, cityBounds)) return 'outsideCity';
  return access.isPrecise ? 'ready' : 'approximate';
}
