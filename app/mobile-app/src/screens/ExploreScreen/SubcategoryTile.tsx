import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SUBCATEGORIES, type Subcategory } from '@rambla/core';
import { radii, spacing } from '@rambla/tokens';
import { Icon, Text, Touchable, XStack } from '@/components/ui';
import { VenueArtwork } from '@/components/venue/VenueArtwork';
import { exploreStrings } from '@/i18n/explore.strings';

const TILE_ARTWORK_SIZE = 68;

interface TileProps {
  label: string;
  onPress: () => void;
  /** A fixed width, at which the label wraps. */
  width?: `${number}%`;
  /** The artwork, `TILE_ARTWORK_SIZE` square. */
  children: ReactNode;
}

function Tile({ label, onPress, width, children }: Readonly<TileProps>): ReactElement {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={[styles.tile, { width }]}>
      {children}
      <Text variant="meta" weight="bold" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SubcategoryTileProps extends Pick<TileProps, 'onPress' | 'width'> {
  subcategory: Subcategory;
}

export function SubcategoryTile({
  subcategory,
  ...tileProps
}: Readonly<SubcategoryTileProps>): ReactElement {
  const { label, category } = SUBCATEGORIES[subcategory];
  return (
    <Tile label={label} {...tileProps}>
      <VenueArtwork
        venue={{ category, subcategory }}
        size={TILE_ARTWORK_SIZE}
        style={styles.artwork}
      />
    </Tile>
  );
}

export function AllTypesTile({ onPress }: Readonly<Pick<TileProps, 'onPress'>>): ReactElement {
  return (
    <Tile label={exploreStrings.allTypes} onPress={onPress}>
      <XStack
        width={TILE_ARTWORK_SIZE}
        height={TILE_ARTWORK_SIZE}
        justifyContent="center"
        borderRadius="$panel"
        backgroundColor="$card"
      >
        <Icon name="apps" size={28} color="accent" />
      </XStack>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs + 2 },
  artwork: { borderRadius: radii.card },
});
