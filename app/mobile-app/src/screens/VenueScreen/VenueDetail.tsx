import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Venue } from '@rambla/core';
import { radii } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { VenueOffers } from '@/components/offer/VenueOffers';
import { Deferred, HEADER_HEIGHT, IconButton, Reveal, Screen, YStack } from '@/components/ui';
import { ArtworkBackdrop } from '@/components/venue/ArtworkBackdrop';
import { VenueArtwork } from '@/components/venue/VenueArtwork';
import { useScrollThreshold } from '@/hooks/useScrollThreshold';
import { venueStrings } from '@/i18n/venue.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { useColors } from '@/theme';
import { AddressCard } from './AddressCard';
import { StatusBarScrim } from './StatusBarScrim';
import { useShareVenue } from './useShareVenue';
import { VenueActions } from './VenueActions';
import { VenueSummary } from './VenueSummary';
import { WeeklyHoursCard } from './WeeklyHoursCard';

const COVER_HEIGHT = 232;
const ARTWORK_SIZE = 196;

interface VenueDetailProps extends Pick<RootScreenProps<'Venue'>, 'navigation'> {
  venue: Venue;
}

export function VenueDetail({ venue, navigation }: Readonly<VenueDetailProps>): ReactElement {
  const colors = useColors();
  const topInset = useSafeAreaInsets().top;
  const shareVenue = useShareVenue(venue);
  const { isPastThreshold: isCoverHidden, onScroll } = useScrollThreshold(
    COVER_HEIGHT - HEADER_HEIGHT,
  );
  const venueId = venue.id;
  return (
    <Screen
      isEdgeToEdge
      title={isCoverHidden ? venue.name : undefined}
      titleLineCount={1}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon="share"
          isFloating
          accessibilityLabel={venueStrings.share}
          onPress={shareVenue}
        />
      }
      footer={
        <VenueActions
          venueId={venueId}
          onCreateItinerary={() => navigation.navigate('ItineraryEditor', { venueId })}
          onDirectionsPress={() => navigation.navigate('Directions', { venueId })}
        />
      }
      testID="venue-screen"
    >
      <ScrollView scrollEventThrottle={32} onScroll={onScroll}>
        <VenueArtwork
          venue={venue}
          size={ARTWORK_SIZE}
          backdrop={<ArtworkBackdrop />}
          style={[styles.cover, { height: COVER_HEIGHT + topInset }]}
        />
        <YStack
          gap="$xl"
          marginTop={-radii.dialog}
          paddingHorizontal="$lg"
          paddingVertical="$xl"
          borderTopLeftRadius="$dialog"
          borderTopRightRadius="$dialog"
          backgroundColor="$background"
        >
          <VenueSummary venue={venue} />
          <AddressCard
            venue={venue}
            onMapPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { venueId } })}
            onStreetPress={() => navigation.navigate('Street', { street: venue.street })}
          />
          <Deferred>
            <VenueOffers
              venueId={venueId}
              onOfferPress={(offerId) => navigation.navigate('Offer', { offerId })}
            />
            <WeeklyHoursCard venue={venue} />
            <LastUpdatedLabel />
          </Deferred>
        </YStack>
      </ScrollView>
      {venue.photoUrl !== undefined && <StatusBarScrim />}
      {isCoverHidden && (
        <Reveal
          distance={0}
          style={[
            styles.headerBackground,
            { height: topInset + HEADER_HEIGHT, backgroundColor: colors.background },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', borderRadius: 0 },
  headerBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
