import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVenueTypeLabel, type Venue } from '@rambla/core';
import { radii, spacing } from '@rambla/tokens';
import { Badge, Deferred, Text, Touchable } from '@/components/ui';
import { ArtworkBackdrop } from '@/components/venue/ArtworkBackdrop';
import { VenueArtwork } from '@/components/venue/VenueArtwork';
import { StatusLine } from '@/components/venue/VenueStatusLabel';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useStatusText } from '@/hooks/useStatusText';
import { formatVenueLabel, venueStrings } from '@/i18n/venue.strings';
import { useColors } from '@/theme';

interface VenueCardProps {
  venue: Venue;
  distance?: string;
  hasOffer: boolean;
  onPress: (venueId: string) => void;
}

export const VenueCard = memo(function VenueCard({
  venue,
  distance,
  hasOffer,
  onPress,
}: Readonly<VenueCardProps>): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsCompactLayout();
  const lineCount = isTextLarge ? 2 : 1;
  const statusText = useStatusText(venue);
  return (
    <Touchable
      isCard
      accessibilityLabel={formatVenueLabel(venue, statusText, distance, hasOffer)}
      onPress={() => onPress(venue.id)}
      style={[styles.card, isTextLarge && styles.wideCard, { backgroundColor: colors.card }]}
      testID="venue-card"
    >
      <VenueArtwork
        venue={venue}
        size={100}
        backdrop={
          <Deferred>
            <ArtworkBackdrop />
          </Deferred>
        }
        style={styles.artwork}
      />
      {hasOffer && (
        <View style={styles.offer}>
          <Badge label={venueStrings.offer} tone="reward" icon="local-offer" isFilled />
        </View>
      )}
      <View style={styles.details}>
        <Text weight="bold" numberOfLines={lineCount}>
          {venue.name}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={lineCount}>
          {`${distance ?? venue.district} · ${getVenueTypeLabel(venue)}`}
        </Text>
        <StatusLine {...statusText} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { width: 208, padding: 6, borderRadius: radii.card },
  wideCard: { width: 264 },
  artwork: { width: '100%', borderRadius: radii.card - 6 },
  offer: { position: 'absolute', top: spacing.md, left: spacing.md },
  details: { gap: 1, padding: 10, paddingBottom: spacing.sm },
});
