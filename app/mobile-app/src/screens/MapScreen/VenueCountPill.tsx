import { memo, type ReactElement } from 'react';
import { Text, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { countOpenVenues, type MapVenue } from '@/hooks/useMapVenues';
import { mapStrings } from '@/i18n/map.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { useFloatingShadow } from '@/theme';

/** The pill floats over the map, so it limits text scaling. */
const MAX_FONT_SCALE = 1.4;

export const VenueCountPill = memo(function VenueCountPill({
  mapVenues,
}: Readonly<{ mapVenues: readonly MapVenue[] }>): ReactElement {
  const boxShadow = useFloatingShadow();
  const separator = useIsCompactLayout() ? '\n' : ' · ';
  const openCount = countOpenVenues(mapVenues);
  return (
    <YStack
      flexShrink={1}
      justifyContent="center"
      minHeight="$control"
      paddingHorizontal={20}
      paddingVertical="$xs"
      borderRadius="$dialog"
      backgroundColor="$card"
      boxShadow={boxShadow}
    >
      <Text weight="bold" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
    </YStack>
  );
});
