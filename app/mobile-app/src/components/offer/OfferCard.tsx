import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OfferListing } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { FittedText, Icon, Text, Touchable } from '@/components/ui';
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
    <View style={styles.stub}>
      <ExpiryBadge expiry={expiry} />
      {distance === undefined ? (
        <Icon name="chevron-right" color="muted" />
      ) : (
        <View style={styles.distance}>
          <Icon name="near-me" size={16} color="accent" />
          <Text weight="bold" color="accent">
            {distance}
          </Text>
        </View>
      )}
    </View>
  );

  return (
    <Touchable
      isCard
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      onPress={() => onPress(offer.id)}
      testID="offer-card"
    >
      <Ticket stub={stub}>
        <View style={styles.summary}>
          <View style={styles.details}>
            <FittedText variant="section">{offer.title}</FittedText>
            {!isVenueHidden && (
              <>
                <Text weight="medium" numberOfLines={2} style={styles.venueName}>
                  {venue.name}
                </Text>
                <StatusLine {...statusText} />
              </>
            )}
          </View>
          {!isVenueHidden && !isCompact && <VenueArtwork venue={venue} size={68} />}
        </View>
        <Text variant="meta" color="muted" numberOfLines={2}>
          {offer.terms.replace(/\s+/g, ' ')}
        </Text>
      </Ticket>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { flex: 1 },
  venueName: { marginTop: spacing.xs },
  stub: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
