import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { ItineraryPlan } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import {
  Button,
  FormTextField,
  SectionHeading,
  useBottomPadding,
  XStack,
  YStack,
} from '@/components/ui';
import { useWalkingGraph } from '@/hooks/useWalkingGraph';
import { formatStopsSummary } from '@/i18n/formatItinerary';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import { DateField } from './DateField';
import type { ItineraryFormControl } from './itinerary.types';
import { NoStopsCard } from './NoStopsCard';
import { ShortestOrderButton } from './ShortestOrderButton';
import { StopList } from './StopList';
import { VenuePickerSheet } from './VenuePickerSheet';

const strings = itineraryStrings.editor;

/** The first stop is fixed, so fewer stops have only one order. */
const MIN_REORDERABLE_STOP_COUNT = 3;

interface ItineraryFormProps {
  control: ItineraryFormControl;
  plan: ItineraryPlan;
  onVenuePress: (venueId: string) => void;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function ItineraryForm({
  control,
  plan,
  onVenuePress,
  children,
}: Readonly<ItineraryFormProps>): ReactElement {
  const graph = useWalkingGraph();
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const { value: venueIds, onChange: setVenueIds } = useController({
    control,
    name: 'venueIds',
  }).field;
  const { errors, submitCount } = useFormState({ control, name: 'name' });
  const hasNameError = errors.name !== undefined;

  // Save is pinned to the bottom, so the name and its error may be scrolled out of view.
  useEffect(() => {
    if (hasNameError) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [hasNameError, submitCount, scrollViewRef]);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <FormTextField
          control={control}
          name="name"
          label={strings.name}
          placeholder={strings.namePlaceholder}
          enterKeyHint="done"
        />
        <DateField date={date} onChange={setDate} />
        <YStack gap="$md" marginTop="$sm">
          <SectionHeading
            title={strings.stops}
            subtitle={formatStopsSummary(strings.getStopCount(venueIds.length), plan.walk)}
          />
          {venueIds.length === 0 && <NoStopsCard />}
          <XStack flexWrap="wrap" gap="$sm">
            <Button
              label={strings.addStops}
              icon="add"
              variant="soft"
              size="medium"
              style={styles.action}
              onPress={openPicker}
            />
            {graph && plan.stops.length >= MIN_REORDERABLE_STOP_COUNT && (
              <ShortestOrderButton
                graph={graph}
                venueIds={venueIds}
                style={styles.action}
                onChange={setVenueIds}
              />
            )}
          </XStack>
          <StopList
            venueIds={venueIds}
            stops={plan.stops}
            date={date}
            scrollViewRef={scrollViewRef}
            onChange={setVenueIds}
            onVenuePress={onVenuePress}
          />
        </YStack>
        {children}
      </Animated.ScrollView>
      {isPickerOpen && (
        <VenuePickerSheet
          venueIds={venueIds}
          onChange={setVenueIds}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  action: { flexGrow: 1 },
});
