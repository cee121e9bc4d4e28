import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes } from '@rambla/tokens';
import { FavouriteButton } from '@/components/account/FavouriteButton';
import { AddToItinerarySheet } from '@/components/itinerary/AddToItinerarySheet';
import { Button, FOOTER_MAX_FONT_SCALE, IconButton, XStack } from '@/components/ui';
import { venueStrings } from '@/i18n/venue.strings';

const MIN_WIDTH_FOR_BOTH_LABELS = 385;

interface VenueActionsProps {
  venueId: string;
  onCreateItinerary: () => void;
  onDirectionsPress: () => void;
}

export function VenueActions({
  venueId,
  onCreateItinerary,
  onDirectionsPress,
}: Readonly<VenueActionsProps>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <XStack flex={1} flexWrap="wrap" gap="$sm">
      <FavouriteButton venueId={venueId} />
      {width / fontScale < MIN_WIDTH_FOR_BOTH_LABELS ? (
        <IconButton
          icon="playlist-add"
          accessibilityLabel={venueStrings.addToItinerary}
          color="accent"
          fill="accentTonal"
          size={sizes.control}
          onPress={openSheet}
        />
      ) : (
        <Button label={venueStrings.addToItinerary} variant="soft" onPress={openSheet} />
      )}
      <Button
        label={venueStrings.directions}
        icon="directions-walk"
        maxFontScale={FOOTER_MAX_FONT_SCALE}
        onPress={onDirectionsPress}
        style={styles.directions}
      />
      <AddToItinerarySheet
        venueId={venueId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onCreateItinerary={() => {
          setIsSheetOpen(false);
          onCreateItinerary();
        }}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({ directions: { flexGrow: 1 } });
