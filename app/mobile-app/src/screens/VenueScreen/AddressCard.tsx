import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStreetAddress, type Venue } from '@rambla/core';
import { radii, spacing } from '@rambla/tokens';
import { RouteMap } from '@/components/map/RouteMap';
import { Card, Deferred, Divider, Icon, ListRow, Touchable } from '@/components/ui';
import { ThreeWordRow } from '@/components/venue/ThreeWordRow';
import { venueStrings } from '@/i18n/venue.strings';
import { useColors, useFloatingShadow } from '@/theme';

const LocationMap = memo(function LocationMap({ venue }: Readonly<{ venue: Venue }>): ReactElement {
  return (
    <RouteMap
      isInteractive={false}
      pins={[{ id: venue.id, position: venue, variant: 'highlighted' }]}
    />
  );
});

interface AddressCardProps {
  venue: Venue;
  onMapPress: () => void;
  onStreetPress: () => void;
}

export function AddressCard({
  venue,
  onMapPress,
  onStreetPress,
}: Readonly<AddressCardProps>): ReactElement {
  const { threeWordAddress } = venue;
  const { card } = useColors();
  const boxShadow = useFloatingShadow();
  return (
    <Card padding={0} overflow="hidden">
      <View style={styles.map}>
        <Deferred>
          <LocationMap venue={venue} />
        </Deferred>
        <Touchable
          accessibilityLabel={venueStrings.showOnMap}
          onPress={onMapPress}
          style={StyleSheet.absoluteFill}
        >
          <View style={[styles.expandIcon, { backgroundColor: card, boxShadow }]}>
            <Icon name="open-in-full" size={16} color="accent" />
          </View>
        </Touchable>
      </View>
      <ListRow
        icon="signpost"
        title={formatStreetAddress(venue)}
        subtitle={[venue.district, venue.postcode].filter(Boolean).join(' · ')}
        onPress={onStreetPress}
        testID="venue-address"
      />
      {threeWordAddress !== undefined && (
        <>
          <Divider />
          <ThreeWordRow address={threeWordAddress} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, overflow: 'hidden' },
  expandIcon: {
    alignSelf: 'flex-end',
    margin: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
  },
});
