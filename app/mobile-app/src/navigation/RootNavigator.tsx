import type { ReactElement } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ScreenErrorBoundary } from '@/components/navigation/ScreenErrorBoundary';
import { AboutScreen } from '@/screens/AboutScreen';
import { DeleteDataScreen } from '@/screens/DeleteDataScreen';
import { DirectionsScreen } from '@/screens/DirectionsScreen';
import { FavouritesScreen } from '@/screens/FavouritesScreen';
import { HuntScreen } from '@/screens/HuntScreen';
import { HuntsScreen } from '@/screens/HuntsScreen';
import { ItinerariesScreen } from '@/screens/ItinerariesScreen';
import { ItineraryEditorScreen } from '@/screens/ItineraryEditorScreen';
import { ItineraryMapScreen } from '@/screens/ItineraryMapScreen';
import { LocationSettingsScreen } from '@/screens/LocationSettingsScreen';
import { OfferScreen } from '@/screens/OfferScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { StreetScreen } from '@/screens/StreetScreen';
import { TrailScreen } from '@/screens/TrailScreen';
import { VenueScreen } from '@/screens/VenueScreen';
import type { RootParamList } from './routes.types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/** With Metro's inline requires, `getComponent` defers a screen's module until it opens. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, route, navigation }) => (
        <ScreenErrorBoundary onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
          {children}
        </ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Street" getComponent={() => StreetScreen} />
      <Stack.Screen name="Venue" getComponent={() => VenueScreen} />
      <Stack.Screen name="Directions" getComponent={() => DirectionsScreen} />
      <Stack.Screen name="Offer" getComponent={() => OfferScreen} />
      <Stack.Screen name="Trail" getComponent={() => TrailScreen} />
      <Stack.Screen name="Hunts" getComponent={() => HuntsScreen} />
      <Stack.Screen name="Hunt" getComponent={() => HuntScreen} />
      <Stack.Screen name="Favourites" getComponent={() => FavouritesScreen} />
      <Stack.Screen name="Itineraries" getComponent={() => ItinerariesScreen} />
      <Stack.Screen name="ItineraryEditor" getComponent={() => ItineraryEditorScreen} />
      <Stack.Screen name="ItineraryMap" getComponent={() => ItineraryMapScreen} />
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="LocationSettings" getComponent={() => LocationSettingsScreen} />
      <Stack.Screen name="DeleteData" getComponent={() => DeleteDataScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
    </Stack.Navigator>
  );
}
