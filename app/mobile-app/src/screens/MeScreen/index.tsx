import { useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { spacing } from '@rambla/tokens';
import { Passport } from '@/components/passport/Passport';
import { Deferred, PageHeading, Screen, ScreenScrollView, XStack } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useAppContext';
import { meStrings as strings } from '@/i18n/account.strings';
import type { TabScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { CountTile } from './CountTile';
import { IdentityCard } from './IdentityCard';
import { ScrollTarget } from './ScrollTarget';
import { SettingsRows } from './SettingsRows';
import { SignOutButton } from './SignOutButton';

export function MeScreen({ navigation, route }: Readonly<TabScreenProps<'Me'>>): ReactElement {
  const { city } = useServices();
  const isSignedIn = useAccount((state) => state.user !== null);
  const hasLoadFailed = useAccount((state) => state.loadStatus === 'failed');
  const favouriteCount = useAccount((state) => state.favourites.length);
  const itineraryCount = useAccount((state) => state.itineraries.length);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  function scrollToSection(offsetY: number): void {
    scrollViewRef.current?.scrollTo({ y: offsetY - spacing.lg });
    navigation.setParams({ section: undefined });
  }

  return (
    <Screen testID="me-screen">
      <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <PageHeading title={strings.title} subtitle={strings.getSubtitle(city.name)} />
        <IdentityCard onSignIn={() => navigation.navigate('SignIn')} />
        {!hasLoadFailed && (
          <>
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
            <ScrollTarget
              isRequested={route.params?.section === 'passport'}
              onScrollRequest={scrollToSection}
            >
              <Passport
                onTrailPress={(trailId) => navigation.navigate('Trail', { trailId })}
                onHuntPress={(huntId) => navigation.navigate('Hunt', { huntId })}
                onBrowsePress={() => navigation.navigate('Trails')}
              />
            </ScrollTarget>
          </>
        )}
        <Deferred>
          <SettingsRows onOpen={(screen) => navigation.navigate(screen)} />
          {isSignedIn && <SignOutButton />}
        </Deferred>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
