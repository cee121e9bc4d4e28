import type { ButtonProps, IconName } from '@/components/ui';
import type { UserLocation } from '@/hooks/useLocation';
import { locationStrings as strings } from '@/i18n/location.strings';

export interface LocationDescription {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

interface LocationContext {
  /** The heading of the request for permission. */
  title: string;
  /** Completes "Share your location to …". */
  benefit: string;
  cityName: string;
}

/** Describes why there is no precise position. Returns `undefined` if `status` is `ready` or `checking`. */
export function describeLocation(
  location: UserLocation,
  { title, benefit, cityName }: LocationContext,
): LocationDescription | undefined {
  const settingsAction = { label: strings.openSettings, onPress: location.openSettings };
  switch (location.status) {
    case 'notAsked':
      return {
        icon: 'near-me',
        title,
        message: strings.getRequestMessage(benefit),
        action: { label: strings.continue, onPress: location.requestAccess },
      };
    case 'denied':
      return {
        icon: 'location-off',
        title: strings.deniedTitle,
        message: strings.getDeniedMessage(benefit),
        action: settingsAction,
      };
    case 'servicesOff':
      return {
        icon: 'location-disabled',
        title: strings.servicesOffTitle,
        message: strings.getServicesOffMessage(benefit),
        action: settingsAction,
      };
    case 'approximate':
      return {
        icon: 'blur-on',
        title: strings.approximateTitle,
        message: strings.getApproximateMessage(benefit),
        action: settingsAction,
      };
    case 'searching':
      return {
        icon: 'location-searching',
        title: strings.searchingTitle,
        message: strings.searchingMessage,
      };
    case 'failed':
      return {
        icon: 'wrong-location',
        title: strings.failedTitle,
        message: strings.failedMessage,
        action: { label: strings.tryAgain, onPress: location.refreshAccess },
      };
    case 'outsideCity':
      return {
        icon: 'flight',
        title: strings.getOutsideCityTitle(cityName),
        message: strings.getOutsideCityMessage(benefit),
      };
    case 'checking':
    case 'ready':
      return undefined;
  }
}
