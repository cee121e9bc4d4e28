import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance, formatStreetAddress, getVenueTypeLabel, type Venue } from '@rambla/core';
import { sizes, spacing } from '@rambla/tokens';
import { Badge, CARD_INSET, FittedText, Text, Touchable } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useStatusText } from '@/hooks/useStatusText';
import { preventBreaksInDetails } from '@/i18n/lineBreaks';
import { formatVenueLabel, venueStrings } from '@/i18n/venue.strings';
import { DeferredRowArtwork, RowArtwork } from './RowArtwork';
import { StatusLine } from './VenueStatusLabel';

/** With less width beside the distance, the name takes the whole line. */
const MIN_NAME_WIDTH = 120;

/** Allows for a button or a building number beside the row. */
const LARGE_TEXT_INSET = CARD_INSET + sizes.touchTarget;

interface VenueRowProps {
  venue: Venue;
  /** Pass a stable function, so that the row isn't rendered again with its list. */
  onPress: (venueId: string) => void;
  distanceMeters?: number;
  hasOffer?: boolean;
  /** Omits the address and shrinks the artwork, for a narrow list of one street. */
  isCompact?: boolean;
  /** Shows another venue's text before its artwork. Not for a row that scrolling recycles. */
  isArtworkDeferred?: boolean;
  /** Rendered beside the tappable area, so it can be a control. */
  trailing?: ReactNode;
}

type VenueRowContentProps = Omit<VenueRowProps, 'distanceMeters'> & { distance?: string };

const VenueRowContent = memo(function VenueRowContent({
  venue,
  onPress,
  distance,
  hasOffer = false,
  isCompact = false,
  isArtworkDeferred = false,
  trailing,
}: Readonly<VenueRowContentProps>): ReactElement {
  const statusText = useStatusText(venue);
  const isTextLarge = useIsCompactLayout();
  const Artwork = isArtworkDeferred ? DeferredRowArtwork : RowArtwork;
  const facts = [
    isTextLarge && distance,
    getVenueTypeLabel(venue),
    !isCompact && formatStreetAddress(venue),
  ]
    .filter(Boolean)
    .join(' · ');
  const target = (
    <Touchable
      isCard
      accessibilityLabel={formatVenueLabel(venue, statusText, distance, hasOffer)}
      onPress={() => onPress(venue.id)}
      style={[styles.target, isCompact && styles.compactTarget]}
      testID="venue-row"
    >
      {!isTextLarge && (
        <Artwork
          venue={venue}
          size={isCompact ? sizes.touchTarget : sizes.control}
          hasOffer={hasOffer}
        />
      )}
      <View style={styles.details}>
        {isTextLarge ? (
          <FittedText variant="body" weight="bold" numberOfLines={4} inset={LARGE_TEXT_INSET}>
            {venue.name}
          </FittedText>
        ) : (
          <View style={styles.titleLine}>
            <Text weight="bold" numberOfLines={2} style={styles.name}>
              {venue.name}
            </Text>
            {distance !== undefined && (
              <Text variant="meta" color="muted" style={styles.distance}>
                {distance}
              </Text>
            )}
          </View>
        )}
        <Text variant="meta" color="muted" numberOfLines={isTextLarge ? 2 : 1}>
          {isTextLarge ? preventBreaksInDetails(facts) : facts}
        </Text>
        <StatusLine {...statusText} />
        {hasOffer && isTextLarge && (
          <Badge label={venueStrings.offer} tone="reward" icon="local-offer" />
        )}
      </View>
    </Touchable>
  );
  if (!trailing) return target;
  return (
    <View style={styles.row}>
      <View style={styles.fill}>{target}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
});

/** Has no background: put it in a `RowGroup`, or in a `GroupedRow` within a long list. */
export function VenueRow({ distanceMeters, ...props }: Readonly<VenueRowProps>): ReactElement {
  const distance = distanceMeters === undefined ? undefined : formatDistance(distanceMeters);
  return <VenueRowContent distance={distance} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactTarget: { paddingHorizontal: spacing.md },
  details: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH, minWidth: 0 },
  distance: { flexShrink: 0 },
  trailing: { flexDirection: 'row', marginLeft: -spacing.md, marginRight: spacing.sm },
});
