import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { formatDistance, getDistanceMeters, type Trail, type TrailStop } from '@rambla/core';
import { radii, spacing } from '@rambla/tokens';
import { CompletionActions } from '@/components/passport/CompletionActions';
import { StartAgainButton } from '@/components/passport/StartAgainButton';
import type { StopState } from '@/components/trail/TimelineRail';
import { TrailMap } from '@/components/trail/TrailMap';
import { TrailStopRow } from '@/components/trail/TrailStopRow';
import { Button, Screen, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useToast } from '@/hooks/useToast';
import { useTrailPlay } from '@/hooks/useTrailPlay';
import { trailsStrings as strings } from '@/i18n/trails.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { NextStopBar } from './NextStopBar';
import { TrailIntroduction } from './TrailIntroduction';

const MAP_HEIGHT_RATIO = 0.36;
const COMPACT_MAP_HEIGHT_RATIO = 0.28;

interface TrailDetailProps {
  trail: Trail;
  navigation: RootScreenProps<'Trail'>['navigation'];
}

export function TrailDetail({ trail, navigation }: Readonly<TrailDetailProps>): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const mapHeightRatio = useIsCompactLayout() ? COMPACT_MAP_HEIGHT_RATIO : MAP_HEIGHT_RATIO;
  const mapHeight = useWindowDimensions().height * mapHeightRatio + topInset;
  const showToast = useToast();
  const listRef = useRef<FlashListRef<TrailStop>>(null);

  function scrollToStop(stop: TrailStop): void {
    const index = stops.findIndex(({ id }) => id === stop.id);
    void listRef.current?.scrollToIndex({ index, animated: true, viewOffset: -spacing.sm });
  }

  const { summary, location, start, markStop, undoStop } = useTrailPlay(
    trail,
    (stop, isCompleted) => {
      if (isCompleted) return AccessibilityInfo.announceForAccessibility(strings.completedTitle);
      showToast({ message: strings.getCheckInMessage(stop.name) });
      scrollToStop(stop);
    },
  );
  const { state, stops, visitedStopIds } = summary;
  const nextStop = state === 'inProgress' ? summary.nextStop : undefined;
  const position = location.trustedFix ?? location.fix;
  const distance =
    nextStop && position ? formatDistance(getDistanceMeters(position, nextStop)) : undefined;

  useEffect(() => {
    if (state === 'completed') listRef.current?.scrollToTop({ animated: false });
  }, [state]);

  function getStopState(stop: TrailStop): StopState {
    if (visitedStopIds.has(stop.id)) return 'visited';
    return stop === nextStop ? 'next' : 'upcoming';
  }

  function renderStop({ item: stop, index }: ListRenderItemInfo<TrailStop>): ReactElement {
    return (
      <TrailStopRow
        stop={stop}
        stopNumber={index + 1}
        state={getStopState(stop)}
        isLast={index === stops.length - 1}
        isTracking={state !== 'notStarted'}
        distance={distance}
        onMark={markStop}
        onUndo={undoStop}
        onVenuePress={(venueId) => navigation.navigate('Venue', { venueId })}
      />
    );
  }

  const footer = (
    <>
      {state === 'notStarted' && (
        <Button label={strings.start} icon="play-arrow" style={styles.start} onPress={start} />
      )}
      {nextStop && (
        <NextStopBar
          stop={nextStop}
          distance={distance}
          isSignalWeak={location.status === 'ready' && !location.trustedFix}
          onDirectionsPress={() =>
            navigation.navigate('Directions', { trailId: trail.id, stopId: nextStop.id })
          }
        />
      )}
      {state === 'completed' && (
        <CompletionActions
          onStartAgain={start}
          onPassportPress={() =>
            navigation.popTo('Tabs', { screen: 'Me', params: { section: 'passport' } })
          }
        />
      )}
    </>
  );

  return (
    <Screen
      isEdgeToEdge
      onBack={navigation.goBack}
      headerActions={nextStop && <StartAgainButton variant="icon" isFloating onConfirm={start} />}
      footer={footer}
      testID="trail-screen"
    >
      <YStack height={mapHeight}>
        <TrailMap
          trail={trail}
          summary={summary}
          userPosition={position}
          topInset={topInset + spacing.xl}
          onStopPress={scrollToStop}
        />
      </YStack>
      <YStack
        flex={1}
        marginTop={-radii.dialog}
        overflow="hidden"
        borderTopLeftRadius="$dialog"
        borderTopRightRadius="$dialog"
        backgroundColor="$background"
      >
        <FlashList
          ref={listRef}
          data={stops}
          keyExtractor={(stop) => stop.id}
          renderItem={renderStop}
          ListHeaderComponent={
            <TrailIntroduction trail={trail} summary={summary} location={location} />
          }
          // Anchoring to a stop would scroll the introduction away when its height changes.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.lg,
            paddingTop: spacing.xl,
            paddingBottom: spacing.lg,
          }}
        />
      </YStack>
    </Screen>
  );
}

const styles = StyleSheet.create({ start: { flex: 1 } });
