import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { CATEGORY_LABELS, SUBCATEGORIES, type Subcategory, type VenueCategory } from '@rambla/core';
import { Sheet, Text, XStack, YStack } from '@/components/ui';
import { exploreStrings } from '@/i18n/explore.strings';
import { SubcategoryTile } from './SubcategoryTile';

const CATEGORY_ORDER: readonly VenueCategory[] = ['food', 'attraction', 'shop', 'service', 'other'];
const MIN_WIDTH_FOR_FOUR_COLUMNS = 375;

interface SubcategorySheetProps {
  subcategories: readonly Subcategory[];
  onSelect: (subcategory: Subcategory) => void;
  onClose: () => void;
}

export function SubcategorySheet({
  subcategories,
  onSelect,
  onClose,
}: Readonly<SubcategorySheetProps>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = width / fontScale < MIN_WIDTH_FOR_FOUR_COLUMNS ? '33%' : '25%';
  const groups = CATEGORY_ORDER.map((category) => ({
    category,
    members: subcategories.filter((key) => SUBCATEGORIES[key].category === category),
  })).filter(({ members }) => members.length > 0);
  return (
    <Sheet isOpen title={exploreStrings.allTypesTitle} onClose={onClose} testID="subcategory-sheet">
      {groups.map(({ category, members }) => (
        <YStack key={category} gap="$md" paddingBottom="$md">
          <Text weight="bold" color="muted" role="heading" aria-level={2}>
            {CATEGORY_LABELS[category]}
          </Text>
          <XStack flexWrap="wrap" alignItems="flex-start" rowGap="$lg" marginHorizontal={-10}>
            {members.map((subcategory) => (
              <SubcategoryTile
                key={subcategory}
                subcategory={subcategory}
                width={tileWidth}
                onPress={() => onSelect(subcategory)}
              />
            ))}
          </XStack>
        </YStack>
      ))}
    </Sheet>
  );
}
