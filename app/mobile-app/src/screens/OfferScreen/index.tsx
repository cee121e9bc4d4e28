import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDistanceMeters } from '@rambla/core';
import { ContentGate } from '@/components/content/ContentGate';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { OfferListSkeleton } from '@/components/offer/OfferListSkeleton';
import {
  Button,
  Card,
  EmptyState,
  Reveal,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionHeading,
  Text,
} from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useLocation } from '@/hooks/useLocation';
import { useOfferListings } from '@/hooks/useOfferListings';
import { offersStrings as strings } from '@/i18n/offers.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { OfferTicket } from './OfferTicket';

export function OfferScreen({
  navigation,
  route,
}: Readonly<RootScreenProps<'Offer'>>): ReactElement {
  const listing = useOfferListings().find(({ offer }) => offer.id === route.params.offerId);
  const { fix } = useLocation();
  const isCompact = useIsCompactLayout();

  if (!listing) {
    return (
      <Screen title={strings.detailTitle} onBack={navigation.goBack} testID="offer-screen">
        <ContentGate skeleton={<OfferListSkeleton />}>
          <ScreenScrollView>
            <EmptyState
              illustration={illustrations.ticket}
              title={strings.unavailableTitle}
              message={strings.unavailableMessage}
              action={{
                label: strings.unavailableAction,
                onPress: () => navigation.popTo('Tabs', { screen: 'Offers' }),
              }}
            />
          </ScreenScrollView>
        </ContentGate>
      </Screen>
    );
  }

  const { offer, venue } = listing;
  const openVenue = (): void => navigation.navigate('Venue', { venueId: venue.id });
  const footer = (
    <>
      {!isCompact && (
        <Button
          label={strings.viewVenue}
          variant="soft"
          style={styles.action}
          onPress={openVenue}
        />
      )}
      <Button
        label={strings.directions}
        icon="directions-walk"
        style={styles.action}
        onPress={() => navigation.navigate('Directions', { venueId: venue.id })}
      />
    </>
  );

  return (
    <Screen
      title={strings.detailTitle}
      onBack={navigation.goBack}
      footer={footer}
      testID="offer-screen"
    >
      <ScreenScrollView>
        <LastUpdatedLabel />
        <Reveal>
          <OfferTicket {...listing} />
        </Reveal>
        <RowGroup>
          <VenueRow
            venue={venue}
            distanceMeters={fix ? getDistanceMeters(fix, venue) : undefined}
            onPress={openVenue}
          />
        </RowGroup>
        <Card gap="$sm">
          <SectionHeading title={strings.terms} />
          <Text selectable>{offer.terms}</Text>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
