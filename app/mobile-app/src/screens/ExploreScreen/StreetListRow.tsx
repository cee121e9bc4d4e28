import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getDistricts } from '@rambla/core';
import { sizes, spacing } from '@rambla/tokens';
import { Text, Touchable } from '@/components/ui';
import { GroupedRow } from '@/components/venue/GroupedRow';
import { formatVenueCount } from '@/i18n/venue.strings';
import { useColors } from '@/theme';
import { LETTER_INDEX_WIDTH } from './LetterIndex';
import type { StreetListItem } from './streetListItems';

/** Rows of equal height let FlashList compute the exact offset of a letter that it jumps to. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

interface StreetListRowProps {
  item: StreetListItem;
  onStreetPress: (street: string) => void;
}

export const StreetListRow = memo(function StreetListRow({
  item,
  onStreetPress,
}: Readonly<StreetListRowProps>): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  if (item.type === 'letter') {
    return (
      <View style={[styles.letter, { backgroundColor: colors.background }]}>
        <Text variant="title" color="accent" role="heading" aria-level={3}>
          {item.letter}
        </Text>
      </View>
    );
  }

  const { name, venues } = item.street;
  const venueCount = formatVenueCount(venues.length);
  return (
    <GroupedRow isFirst={item.isFirst} isLast={item.isLast} style={styles.group}>
      <Touchable
        isCard
        accessibilityLabel={`${name}, ${venueCount}`}
        onPress={() => onStreetPress(name)}
        style={styles.street}
        testID="street-row"
      >
        <Text weight="bold" numberOfLines={fontScale > MAX_SINGLE_LINE_FONT_SCALE ? 3 : 1}>
          {name}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={1}>
          <Text variant="meta" weight="bold" color="accent">
            {venueCount}
          </Text>
          {` · ${getDistricts(venues).join(', ')}`}
        </Text>
      </Touchable>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  letter: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
  group: { marginLeft: spacing.lg, marginRight: LETTER_INDEX_WIDTH },
  street: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
