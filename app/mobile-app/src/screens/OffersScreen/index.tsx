import { useCallback, type ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { OfferListSkeleton } from '@/components/offer/OfferListSkeleton';
import { PageHeading, Screen, YStack } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { offersStrings } from '@/i18n/offers.strings';
import type { TabScreenProps } from '@/navigation/routes.types';
import { OfferList } from './OfferList';

export function OffersScreen({ navigation }: Readonly<TabScreenProps<'Offers'>>): ReactElement {
  const openOffer = useCallback(
    (offerId: string) => navigation.navigate('Offer', { offerId }),
    [navigation],
  );
  const heading = <PageHeading title={offersStrings.title} subtitle={offersStrings.subtitle} />;
  const isContentReady = useContent((state) => state.status === 'ready');
  return (
    <Screen testID="offers-screen">
      {!isContentReady && <YStack padding="$lg">{heading}</YStack>}
      <ContentGate skeleton={<OfferListSkeleton />}>
        <OfferList
          heading={heading}
          onOfferPress={openOffer}
          onExplorePress={() => navigation.navigate('Explore')}
        />
      </ContentGate>
    </Screen>
  );
}
