import { Platform } from 'react-native';
import type { Coordinates } from '@rambla/core';

/** Returns a link that opens the phone's maps app. It never contains the user's position. */
export function createMapsAppUrl({ lat, lng }: Coordinates, name: string): string {
  if (Platform.OS !== 'android') return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`;

  // Parentheses delimit the label of a geo URI, and `encodeURIComponent` does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
