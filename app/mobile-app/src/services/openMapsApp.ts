import { Platform } from 'react-native';
import type { Coordinates } from '@rambla/core';
import type { LinkingService } from './services.types';

/** Opens the default maps app, and rejects if there is none. No URL has the user's position. */
export function openMapsApp(
  linking: LinkingService,
  { lat, lng }: Coordinates,
  name: string,
): Promise<void> {
  const destination = `${lat},${lng}`;
  if (Platform.OS === 'android') {
    // Parentheses delimit the label of a geo URI, and `encodeURIComponent` does not escape them.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return linking.openUrl(`geo:${destination}?q=${destination}(${label})`);
  }

  // Default navigation apps handle `geo-navigation:` from iOS 18.4, in some regions only.
  return linking
    .openUrl(`geo-navigation:///directions?destination=${destination}`)
    .catch(() => linking.openUrl(`https://maps.apple.com/?daddr=${destination}&dirflg=w`));
}
