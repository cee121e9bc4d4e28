import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '@rambla/tokens';
import { ContentGate } from '@/components/content/ContentGate';
import { Screen } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import type { TabScreenProps } from '@/navigation/routes.types';
import { isReadingCache } from '@/stores/content.store';
import { ExploreContent } from './ExploreContent';
import { ExploreHeading } from './ExploreHeading';
import { ExploreSkeleton } from './ExploreSkeleton';

export function ExploreScreen({ navigation }: Readonly<TabScreenProps<'Explore'>>): ReactElement {
  const hasNoContent = useContent((state) => state.status !== 'ready' && !isReadingCache(state));
  const isUnavailable = useContent((state) => state.status === 'unavailable');
  const openVenue = useCallback(
    (venueId: string) => {
      Keyboard.dismiss();
      navigation.navigate('Venue', { venueId });
    },
    [navigation],
  );
  const openStreet = useCallback(
    (street: string) => {
      Keyboard.dismiss();
      navigation.navigate('Street', { street });
    },
    [navigation],
  );
  return (
    <Screen testID="explore-screen">
      <View style={styles.content}>
        {hasNoContent && <ExploreHeading hasSkyline={!isUnavailable} />}
        <ContentGate skeleton={<ExploreSkeleton />}>
          <ExploreContent onVenuePress={openVenue} onStreetPress={openStreet} />
        </ContentGate>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingTop: spacing.sm } });
