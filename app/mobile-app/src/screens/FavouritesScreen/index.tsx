import type { ReactElement } from 'react';
import { RecordsUnavailable } from '@/components/account/RecordsUnavailable';
import { ContentGate } from '@/components/content/ContentGate';
import { EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import { VenueListSkeleton } from '@/components/venue/VenueListSkeleton';
import { useAccount } from '@/hooks/useAccount';
import { favouriteStrings as strings } from '@/i18n/account.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { FavouriteList } from './FavouriteList';

export function FavouritesScreen({
  navigation,
}: Readonly<RootScreenProps<'Favourites'>>): ReactElement {
  const loadStatus = useAccount((state) => state.loadStatus);
  const favourites = useAccount((state) => state.favourites);

  function renderBody(): ReactElement {
    if (loadStatus === 'loading') return <VenueListSkeleton />;
    if (loadStatus === 'failed') return <RecordsUnavailable />;
    if (favourites.length > 0) {
      return (
        <ContentGate>
          <FavouriteList
            favourites={favourites}
            onVenuePress={(venueId) => navigation.navigate('Venue', { venueId })}
          />
        </ContentGate>
      );
    }
    return (
      <ScreenScrollView>
        <EmptyState
          illustration={illustrations.heart}
          title={strings.empty.title}
          message={strings.empty.message}
          action={{
            label: strings.empty.action,
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen title={strings.title} onBack={navigation.goBack} testID="favourites-screen">
      {renderBody()}
    </Screen>
  );
}
