import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatOfferValidity, type OfferListing } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { ExpiryBadge } from '@/components/offer/ExpiryBadge';
import { Ticket } from '@/components/offer/Ticket';
import { FittedText, Text, XStack, YStack } from '@/components/ui';
import { ArtworkBackdrop } from '@/components/venue/ArtworkBackdrop';
import { VenueArtwork } from '@/components/venue/VenueArtwork';
import { useServices } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useOfferExpiry } from '@/hooks/useOfferExpiry';
import { offersStrings } from '@/i18n/offers.strings';

function ValidityDate({ label, date }: Readonly<{ label: string; date: string }>): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <YStack flex={1} minWidth={isCompact ? '100%' : 0}>
      <Text variant="meta" color="muted">
        {label}
      </Text>
      <Text weight="bold">{date}</Text>
    </YStack>
  );
}

export function OfferTicket({ offer, venue }: Readonly<OfferListing>): ReactElement {
  const expiry = useOfferExpiry(offer);
  const { from, until } = formatOfferValidity(offer, useServices().city.timeZone);
  const stub = (
    <XStack gap="$md" alignItems="flex-start" flexWrap="wrap" paddingBottom="$xs">
      <ValidityDate label={offersStrings.validFrom} date={from} />
      <ValidityDate label={offersStrings.validUntil} date={until} />
    </XStack>
  );
  return (
    <Ticket stub={stub}>
      <VenueArtwork venue={venue} size={132} backdrop={<ArtworkBackdrop />} style={styles.cover} />
      <FittedText variant="heading" role="heading" aria-level={2}>
        {offer.title}
      </FittedText>
      <ExpiryBadge expiry={expiry} />
    </Ticket>
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', marginBottom: spacing.xs } });
