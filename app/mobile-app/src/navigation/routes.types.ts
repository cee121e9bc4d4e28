import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Explore: undefined;
  Map: { venueId?: string } | undefined;
  Offers: undefined;
  Trails: undefined;
  /** `section` is scrolled into view. */
  Me: { section?: 'passport' } | undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Street: { street: string };
  Venue: { venueId: string };
  /** Directions lead to a venue, or to a stop of a trail. */
  Directions: { venueId: string } | { trailId: string; stopId: string };
  Offer: { offerId: string };
  Trail: { trailId: string };
  Hunts: undefined;
  Hunt: { huntId: string };
  Favourites: undefined;
  Itineraries: undefined;
  /** Without `itineraryId` the editor creates an itinerary, starting with `venueId` if given. */
  ItineraryEditor: { itineraryId?: string; venueId?: string } | undefined;
  ItineraryMap: { name: string; venueIds: string[] };
  /** `email` and `code` come from the link in a sign-in e-mail. */
  SignIn: { email?: string; code?: string; linkToken?: string } | undefined;
  LocationSettings: undefined;
  DeleteData: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;
