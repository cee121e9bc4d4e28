import type { LinkingOptions } from '@react-navigation/native';
import type { LinkingService } from '@/services/services.types';
import type { RootParamList } from './routes.types';

const config: LinkingOptions<RootParamList>['config'] = {
  // A link opens above the tabs, so that Back leads into the app.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Explore: '', Map: 'map', Offers: 'offers', Trails: 'trails', Me: 'me' } },
    Street: 'streets/:street',
    Venue: 'venues/:venueId',
    Directions: 'directions',
    Offer: 'offers/:offerId',
    Trail: 'trails/:trailId',
    Hunts: 'hunts',
    Hunt: 'hunts/:huntId',
    Favourites: 'favourites',
    Itineraries: 'itineraries',
    ItineraryEditor: 'itineraries/edit',
    ItineraryMap: {
      path: 'itineraries/map',
      parse: { venueIds: (venueIds: string) => venueIds.split(',') },
      stringify: { venueIds: (venueIds: string[]) => venueIds.join(',') },
    },
    SignIn: 'sign-in',
    LocationSettings: 'location-settings',
    DeleteData: 'delete-data',
    About: 'about',
  },
};

export function createLinkingOptions(linking: LinkingService): LinkingOptions<RootParamList> {
  return {
    prefixes: [linking.prefix],
    config,
    getInitialURL: () => linking.getInitialUrl(),
    subscribe: (listener) => linking.subscribe(listener),
  };
}

/** Returns the path of one of the app's own links, or `undefined` for any other URL. */
export function getLinkPath(url: string, prefix: string): string | undefined {
  return url.startsWith(prefix) ? `/${url.slice(prefix.length)}` : undefined;
}
