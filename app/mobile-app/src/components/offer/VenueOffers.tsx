import { useState, type ReactElement } from 'react';
import { sortOfferListings, type Offer } from '@rambla/core';
import { Button, ListRow, ListSheet, SectionHeading, YStack } from '@/components/ui';
import { useOfferExpiry } from '@/hooks/useOfferExpiry';
import { useOfferListings } from '@/hooks/useOfferListings';
import { offersStrings as strings } from '@/i18n/offers.strings';
import { OfferCard } from './OfferCard';

/** More cards would push the opening hours out of reach, so a sheet lists all the offers. */
const MAX_CARD_COUNT = 3;

function OfferRow({
  offer,
  onPress,
}: Readonly<{ offer: Offer; onPress: () => void }>): ReactElement {
  const expiry = strings.getExpiry(useOfferExpiry(offer));
  return (
    <ListRow
      icon="local-offer"
      tone="reward"
      title={offer.title}
      subtitle={expiry}
      onPress={onPress}
    />
  );
}

interface VenueOffersProps {
  venueId: string;
  onOfferPress: (offerId: string) => void;
}

/** A venue's visible offers under their heading, or nothing if it has none. */
export function VenueOffers({
  venueId,
  onOfferPress,
}: Readonly<VenueOffersProps>): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listings = sortOfferListings(
    useOfferListings().filter(({ venue }) => venue.id === venueId),
    null,
  );
  if (listings.length === 0) return null;
  return (
    <YStack gap="$md" testID="venue-offers">
      <SectionHeading title={strings.title} />
      {listings.slice(0, MAX_CARD_COUNT).map((listing) => (
        <OfferCard key={listing.offer.id} {...listing} isVenueHidden onPress={onOfferPress} />
      ))}
      {listings.length > MAX_CARD_COUNT && (
        <Button
          label={strings.getShowAll(listings.length)}
          variant="soft"
          size="medium"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ListSheet
          title={strings.getCount(listings.length)}
          items={listings}
          getKey={({ offer }) => offer.id}
          renderRow={({ offer }) => (
            <OfferRow
              offer={offer}
              onPress={() => {
                setIsSheetOpen(false);
                onOfferPress(offer.id);
              }}
            />
          )}
          onClose={() => setIsSheetOpen(false)}
          testID="venue-offers-sheet"
        />
      )}
    </YStack>
  );
}
