import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { radii, sizes, spacing } from '@rambla/tokens';
import { RouteMap } from '@/components/map/RouteMap';
import { HEADER_HEIGHT, useBottomPadding, YStack } from '@/components/ui';
import { GroupedRow } from '@/components/venue/GroupedRow';
import { useFloatingShadow } from '@/theme';

/** The panel's rounded corners overlap the map by this much. */
const PANEL_OVERLAP = radii.dialog;

interface RoutePanelLayoutProps<Item> {
  map: Omit<ComponentProps<typeof RouteMap>, 'coveredInsets'>;
  /** Floats over the map, beside the back button. */
  mapOverlay?: ReactNode;
  /** The greatest height of `mapOverlay`. The route is fitted below it. */
  mapOverlayHeight?: number;
  /** The rows of one card below `children`. Only the visible ones are mounted. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  children: ReactNode;
}

/** The body of an edge-to-edge screen: a route map above a scrolling panel. */
export function RoutePanelLayout<Item>({
  map,
  mapOverlay,
  mapOverlayHeight = 0,
  items,
  getKey,
  renderRow,
  children,
}: Readonly<RoutePanelLayoutProps<Item>>): ReactElement {
  const boxShadow = useFloatingShadow();
  const { top } = useSafeAreaInsets();
  const coveredHeight = top + Math.max(HEADER_HEIGHT, mapOverlayHeight);
  const paddingBottom = useBottomPadding();

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1} style={styles.row}>
        {renderRow(item, index)}
      </GroupedRow>
    );
  }

  return (
    <YStack flex={1} overflow="hidden">
      <YStack flex={11} marginBottom={-PANEL_OVERLAP}>
        <RouteMap {...map} coveredInsets={{ top: coveredHeight, bottom: PANEL_OVERLAP }} />
        <YStack
          position="absolute"
          top={top + spacing.sm}
          left={spacing.lg + sizes.touchTarget + spacing.sm}
          right="$lg"
        >
          {mapOverlay}
        </YStack>
      </YStack>
      <YStack
        flex={9}
        overflow="hidden"
        borderTopLeftRadius="$dialog"
        borderTopRightRadius="$dialog"
        backgroundColor="$background"
        style={{ boxShadow }}
      >
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={renderItem}
          ListHeaderComponent={
            <YStack gap="$md" paddingTop="$lg" paddingBottom="$md">
              {children}
            </YStack>
          }
          // Anchoring to a row would scroll the top of the panel away when a notice appears there.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
          tabIndex={0}
          testID="route-panel"
        />
      </YStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ row: { overflow: 'hidden' } });
