import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '@rambla/tokens';
import { RouteMap } from '@/components/map/RouteMap';
import { HEADER_HEIGHT, ScreenScrollView, YStack } from '@/components/ui';
import { useFloatingShadow } from '@/theme';

/** The panel's rounded corners overlap the map by this much. */
const PANEL_OVERLAP = radii.dialog;

interface RoutePanelLayoutProps {
  map: Omit<ComponentProps<typeof RouteMap>, 'coveredInsets'>;
  /** Floats over the map, beside the back button. */
  mapOverlay?: ReactNode;
  /** The greatest height of `mapOverlay`. The route is fitted below it. */
  mapOverlayHeight?: number;
  children: ReactNode;
}

/** The body of an edge-to-edge screen: a route map above a scrolling panel. */
export function RoutePanelLayout({
  map,
  mapOverlay,
  mapOverlayHeight = 0,
  children,
}: Readonly<RoutePanelLayoutProps>): ReactElement {
  const boxShadow = useFloatingShadow();
  const { top } = useSafeAreaInsets();
  const coveredHeight = top + Math.max(HEADER_HEIGHT, mapOverlayHeight);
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
        <ScreenScrollView tabIndex={0} contentContainerStyle={styles.panel}>
          {children}
        </ScreenScrollView>
      </YStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md, paddingTop: spacing.lg } });
