import type { ReactElement } from 'react';
import { Passport } from '@/components/passport/Passport';
import { PageHeading, Screen, ScreenScrollView, XStack } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useAppContext';
import { meStrings as strings } from '@/i18n/account.strings';
import type { TabScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { CountTile } from './CountTile';
import { IdentityCard } from './IdentityCard';
import { SettingsRows } from './SettingsRows';
import { SignOutButton } from './SignOutButton';

export function MeScreen({ navigation }: Readonly<TabScreenProps<'Me'>>): ReactElement {
  const { city } = useServices();
  const isSignedIn = useAccount((state) => state.user !== null);
  const favouriteCount = useAccount((state) => state.favourites.length);
  const itineraryCount = useAccount((state) => state.itineraries.length);

  return (
    <Screen testID="me-screen">
      <ScreenScrollView>
        <PageHeading title={strings.title} subtitle={strings.subtitle(city.name)} />
        <IdentityCard onSignIn={() => navigation.navigate('SignIn')} />
        <XStack gap="$md" alignItems="stretch">
          <CountTile
            label={strings.favourites}
            count={favouriteCount}
            illustration={illustrations.heart}
            tint="blue"
            onPress={() => navigation.navigate('Favourites')}
            testID="favourites-tile"
          />
          <CountTile
            label={strings.itineraries}
            count={itineraryCount}
            illustration={illustrations.calendar}
            tint="violet"
            onPress={() => navigation.navigate('Itineraries')}
            testID="itineraries-tile"
          />
        </XStack>
        <Passport
          onTrailPress={(trailId) => navigation.navigate('Trail', { trailId })}
          onHuntPress={(huntId) => navigation.navigate('Hunt', { huntId })}
          onBrowsePress={() => navigation.navigate('Trails')}
        />
        <SettingsRows onOpen={(screen) => navigation.navigate(screen)} />
        {isSignedIn && <SignOutButton />}
      </ScreenScrollView>
    </Screen>
  );
}
