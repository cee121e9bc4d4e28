import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Coordinates, Venue } from '@rambla/core';
import { Button, IconButton, XStack, YStack } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { commonStrings } from '@/i18n/common.strings';
import { mapStrings } from '@/i18n/map.strings';
import { venueStrings } from '@/i18n/venue.strings';

interface VenueCardProps {
  venue: Venue;
  userPosition: Coordinates | null;
  onDetailsPress: (venueId: string) => void;
  onDirectionsPress: (venueId: string) => void;
  onClose: () => void;
}

export function VenueCard({
  venue,
  userPosition,
  onDetailsPress,
  onDirectionsPress,
  onClose,
}: Readonly<VenueCardProps>): ReactElement {
  const getRowDetails = useVenueRowDetails(userPosition);
  const isCompact = useIsCompactLayout();
  return (
    <YStack paddingTop="$xs" paddingBottom="$lg" testID="map-venue-card">
      <VenueRow venue={venue} onPress={onDetailsPress} {...getRowDetails(venue)} />
      <XStack flexWrap="wrap" gap="$sm" paddingHorizontal="$lg">
        <Button
          label={venueStrings.directions}
          icon="directions-walk"
          size="medium"
          style={styles.action}
          onPress={() => onDirectionsPress(venue.id)}
        />
        {!isCompact && (
          <Button
            label={mapStrings.details}
            variant="soft"
            size="medium"
            style={styles.action}
            onPress={() => onDetailsPress(venue.id)}
          />
        )}
        <IconButton
          icon="close"
          fill="soft"
          accessibilityLabel={commonStrings.close}
          onPress={onClose}
        />
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
