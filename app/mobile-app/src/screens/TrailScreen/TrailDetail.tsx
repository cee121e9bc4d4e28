import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDistance, getDistanceMeters, type Trail, type TrailStop } from '@rambla/core';
import { radii, spacing } from '@rambla/tokens';
import { CompletionActions } from '@/components/passport/CompletionActions';
import { StartAgainButton } from '@/components/passport/StartAgainButton';
import type { StopState } from '@/components/trail/TimelineRail';
import { TrailMap } from '@/components/trail/TrailMap';
import { TrailStopRow } from '@/components/trail/TrailStopRow';
import { Button, Screen, ScreenScrollView, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useStagedItems } from '@/hooks/useStagedItems';
import { useToast } from '@/hooks/useToast';
import { useTrailPlay } from '@/hooks/useTrailPlay';
import { trailsStrings as strings } from '@/i18n/trails.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { NextStopBar } from './NextStopBar';
import { TrailIntroduction } from './TrailIntroduction';

const MAP_HEIGHT_RATIO = 0.36;
const COMPACT_MAP_HEIGHT_RATIO = 0.28;
const FIRST_FRAME_STOP_COUNT = 1;

interface TrailDetailProps {
  trail: Trail;
  navigation: RootScreenProps<'Trail'>['navigation'];
}

export function TrailDetail({ trail, navigation }: Readonly<TrailDetailProps>): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const mapHeightRatio = useIsCompactLayout() ? COMPACT_MAP_HEIGHT_RATIO : MAP_HEIGHT_RATIO;
  const mapHeight = useWindowDimensions().height * mapHeightRatio + topInset;
  const showToast = useToast();
  const scrollViewRef = useRef<ScrollView>(null);
  const timelineRef = useRef<View>(null);
  const stopViews = useRef(new Map<string, View | null>());

  function scrollToStop(stop: TrailStop): void {
    if (!timelineRef.current) return;
    stopViews.current
      .get(stop.id)
      ?.measureLayout(timelineRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  const { summary, location, start, markStop, undoStop } = useTrailPlay(
    trail,
    (stop, isCompleted) => {
      if (isCompleted) return;
      showToast({ message: strings.getCheckInMessage(stop.name) });
      scrollToStop(stop);
    },
  );
  const { state, stops, visitedStopIds } = summary;
  const mountedStops = useStagedItems(stops, FIRST_FRAME_STOP_COUNT);
  const nextStop = state === 'inProgress' ? summary.nextStop : undefined;
  const position = location.trustedFix ?? location.fix;
  const distance =
    nextStop && position ? formatDistance(getDistanceMeters(position, nextStop)) : undefined;

  useEffect(() => {
    if (state === 'completed') scrollViewRef.current?.scrollTo({ y: 0 });
  }, [state]);

  function getStopState(stop: TrailStop): StopState {
    if (visitedStopIds.has(stop.id)) return 'visited';
    return stop === nextStop ? 'next' : 'upcoming';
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
        <ScreenScrollView ref={scrollViewRef}>
          <View ref={timelineRef} collapsable={false} style={styles.timeline}>
            <TrailIntroduction trail={trail} summary={summary} location={location} />
            {mountedStops.map((stop, index) => (
              <View
                key={stop.id}
                ref={(view) => void stopViews.current.set(stop.id, view)}
                collapsable={false}
              >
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
              </View>
            ))}
          </View>
        </ScreenScrollView>
      </YStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  start: { flex: 1 },
  timeline: { paddingTop: spacing.lg },
});
