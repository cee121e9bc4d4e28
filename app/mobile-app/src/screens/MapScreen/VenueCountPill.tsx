import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, sizes, spacing } from '@rambla/tokens';
import { Icon, Text, Touchable } from '@/components/ui';
import { countOpenVenues, type MapVenue } from '@/hooks/useMapVenues';
import { mapStrings } from '@/i18n/map.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { useColors, useFloatingShadow } from '@/theme';

/** The pill floats over the map, so it limits text scaling. */
const MAX_FONT_SCALE = 1.4;
const MIN_WIDTH_FOR_ONE_LINE = 350;

interface VenueCountPillProps {
  mapVenues: readonly MapVenue[];
  onPress: () => void;
}

/** Opens the map's venues as a list, which is how a screen reader reaches them. */
export const VenueCountPill = memo(function VenueCountPill({
  mapVenues,
  onPress,
}: Readonly<VenueCountPillProps>): ReactElement {
  const backgroundColor = useColors().card;
  const boxShadow = useFloatingShadow();
  const { width, fontScale } = useWindowDimensions();
  const separator = width / fontScale < MIN_WIDTH_FOR_ONE_LINE ? '\n' : ' · ';
  const openCount = countOpenVenues(mapVenues);
  return (
    <Touchable
      accessibilityLabel={mapStrings.getListLabel(mapVenues.length, openCount)}
      style={[styles.pill, { backgroundColor, boxShadow }]}
      onPress={onPress}
    >
      <Icon name="format-list-bulleted" color="accent" />
      <Text weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatVenueCount(mapVenues.length)}
        {mapVenues.length > 0 && (
          <Text
            weight="bold"
            color={openCount > 0 ? 'open' : 'muted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {`${separator}${mapStrings.getOpenCount(openCount)}`}
          </Text>
        )}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.dialog,
  },
});
