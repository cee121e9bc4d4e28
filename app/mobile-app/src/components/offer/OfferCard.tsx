import { memo, type ReactElement } from 'react';
import type { OfferListing } from '@rambla/core';
import { Icon, Text, Touchable, XStack, YStack } from '@/components/ui';
import { VenueArtwork } from '@/components/venue/VenueArtwork';
import { StatusLine } from '@/components/venue/VenueStatusLabel';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useOfferExpiry } from '@/hooks/useOfferExpiry';
import { useStatusText } from '@/hooks/useStatusText';
import { offersStrings } from '@/i18n/offers.strings';
import { joinStatusText } from '@/i18n/status.strings';
import { ExpiryBadge } from './ExpiryBadge';
import { Ticket } from './Ticket';

interface OfferCardProps extends OfferListing {
  /** Formatted, so that a fix renders the card again only if its text changes. */
  distance?: string;
  /** For the venue's own screen. */
  isVenueHidden?: boolean;
  onPress: (offerId: string) => void;
}

export const OfferCard = memo(function OfferCard({
  offer,
  venue,
  distance,
  isVenueHidden = false,
  onPress,
}: Readonly<OfferCardProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const expiry = useOfferExpiry(offer);
  const statusText = useStatusText(venue);
  const venueLabels = isVenueHidden ? [] : [venue.name, joinStatusText(statusText), distance];
  const labels = [offer.title, ...venueLabels, offersStrings.getExpiry(expiry)];

  const stub = (
    <XStack gap="$sm" justifyContent="space-between" flexWrap="wrap">
      <ExpiryBadge expiry={expiry} />
      {distance === undefined ? (
        <Icon name="chevron-right" color="muted" />
      ) : (
        <XStack gap="$xs">
          <Icon name="near-me" size={16} color="accent" />
          <Text weight="bold" color="accent">
            {distance}
          </Text>
        </XStack>
      )}
    </XStack>
  );

  return (
    <Touchable
      isCard
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      onPress={() => onPress(offer.id)}
      testID="offer-card"
    >
      <Ticket stub={stub}>
        <XStack gap="$md" alignItems="flex-start">
          <YStack flex={1} gap="$xs">
            <Text variant="section">{offer.title}</Text>
            {!isVenueHidden && (
              <YStack>
                <Text weight="bold" numberOfLines={1}>
                  {venue.name}
                </Text>
                <StatusLine {...statusText} />
              </YStack>
            )}
          </YStack>
          {!isVenueHidden && !isCompact && <VenueArtwork venue={venue} size={68} />}
        </XStack>
        <Text variant="meta" color="muted" numberOfLines={2}>
          {offer.terms.replace(/\s+/g, ' ')}
        </Text>
      </Ticket>
    </Touchable>
  );
});
