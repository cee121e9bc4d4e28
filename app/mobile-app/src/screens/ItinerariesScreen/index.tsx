import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { sortItinerariesByDate } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { ItineraryCard } from '@/components/itinerary/ItineraryCard';
import { ItineraryGate } from '@/components/itinerary/ItineraryGate';
import { Button, EmptyState, Screen, ScreenScrollView, YStack } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useCityTimeSelector } from '@/hooks/useCityTime';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';

const strings = itineraryStrings.list;

export function ItinerariesScreen({
  navigation,
}: Readonly<RootScreenProps<'Itineraries'>>): ReactElement {
  const itineraries = useAccount((state) => state.itineraries);
  const today = useCityTimeSelector((cityTime) => cityTime.date);
  const isEmpty = itineraries.length === 0;
  const createAction = {
    label: itineraryStrings.create,
    icon: 'add',
    onPress: () => navigation.navigate('ItineraryEditor'),
  } as const;

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      footer={!isEmpty && <Button style={styles.action} {...createAction} />}
      testID="itineraries-screen"
    >
      <ItineraryGate>
        {isEmpty ? (
          <ScreenScrollView>
            <EmptyState
              illustration={illustrations.calendar}
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              action={createAction}
            />
          </ScreenScrollView>
        ) : (
          <FlashList
            data={sortItinerariesByDate(itineraries, today)}
            keyExtractor={(itinerary) => itinerary.id}
            contentContainerStyle={styles.list}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <YStack paddingBottom="$md">
                <ItineraryCard
                  itinerary={item}
                  onPress={() => navigation.navigate('ItineraryEditor', { itineraryId: item.id })}
                />
              </YStack>
            )}
          />
        )}
      </ItineraryGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
