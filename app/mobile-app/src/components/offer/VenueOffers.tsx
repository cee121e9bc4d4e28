import type { ReactElement } from 'react';
import { sortOfferListings } from '@rambla/core';
import { SectionHeading, YStack } from '@/components/ui';
import { useOfferListings } from '@/hooks/useOfferListings';
import { offersStrings } from '@/i18n/offers.strings';
import { OfferCard } from './OfferCard';

interface VenueOffersProps {
  venueId: string;
  onOfferPress: (offerId: string) => void;
}

/** A venue's visible offers under their heading, or nothing if it has none. */
export function VenueOffers({
  venueId,
  onOfferPress,
}: Readonly<VenueOffersProps>): ReactElement | null {
  const listings = useOfferListings().filter(({ venue }) => venue.id === venueId);
  if (listings.length === 0) return null;
  return (
    <YStack gap="$md" testID="venue-offers">
      <SectionHeading title={offersStrings.title} />
      {sortOfferListings(listings, null).map((listing) => (
        <OfferCard key={listing.offer.id} {...listing} isVenueHidden onPress={onOfferPress} />
      ))}
    </YStack>
  );
}
