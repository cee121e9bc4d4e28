import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';
import {
  getBearingDegrees,
  getDistanceMeters,
  getStepTarget,
  HUNT_ARRIVAL_RADIUS_METERS,
  isWithinRadius,
  type HuntStep,
} from '@rambla/core';
import { ClueCard } from '@/components/hunt/ClueCard';
import { Compass } from '@/components/hunt/Compass';
import { describeLocation } from '@/components/location/describeLocation';
import { LocationExplanation } from '@/components/location/LocationExplanation';
import { StartAgainButton } from '@/components/passport/StartAgainButton';
import { Banner, Button, Reveal, Screen, ScreenScrollView, XStack, YStack } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import type { HuntPlay } from '@/hooks/useHuntPlay';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useLocation } from '@/hooks/useLocation';
import { huntsStrings as strings } from '@/i18n/hunts.strings';
import { locationStrings } from '@/i18n/location.strings';

/** A revealed hint is scrolled to at most this share of the window's height from the top. */
const HINT_TOP_RATIO = 0.2;

interface ClueViewProps {
  title: string;
  step: HuntStep;
  play: HuntPlay;
  onBack: () => void;
}

export function ClueView({ title, step, play, onBack }: Readonly<ClueViewProps>): ReactElement {
  const { city, haptics } = useServices();
  const location = useLocation({ accuracy: 'high' });
  const isCompact = useIsCompactLayout();
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useRef<ScrollView>(null);
  const cardOffsetY = useRef(0);
  const { summary } = play;
  const canStartAgain = summary.doneCount > 0;
  const { trustedFix, fix } = location;
  const position = trustedFix ?? fix;
  const target = getStepTarget(step);
  const isInRange =
    trustedFix !== null && isWithinRadius(trustedFix, target, HUNT_ARRIVAL_RADIUS_METERS);
  const problem = describeLocation(location, {
    ...locationStrings.purposes.hunt,
    cityName: city.name,
  });

  // GPS noise crosses the radius repeatedly, so the haptic plays once per step.
  const hasPlayedHaptic = useRef(false);
  useEffect(() => {
    if (!isInRange || hasPlayedHaptic.current) return;
    hasPlayedHaptic.current = true;
    haptics.playFeedback('success');
  }, [haptics, isInRange]);

  // With large text, or below a long clue, the hint appears outside the viewport.
  function scrollToHint(offsetInCard: number): void {
    const offsetY = cardOffsetY.current + offsetInCard;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offsetY - windowHeight * HINT_TOP_RATIO) });
  }

  const footer = (
    <>
      <Button
        label={strings.hint}
        icon="lightbulb-outline"
        variant="soft"
        isDisabled={summary.isHintRevealed}
        style={styles.hint}
        onPress={() => play.revealHint(step)}
      />
      <Button
        label={strings.arrive}
        icon="flag"
        isDisabled={!isInRange}
        style={styles.arrive}
        onPress={() => play.confirmArrival(step)}
        testID="arrive-button"
      />
    </>
  );

  const compass = !problem && position && (
    <Compass
      bearingDegrees={getBearingDegrees(position, target)}
      distanceMeters={getDistanceMeters(position, target)}
      isInRange={isInRange}
      isSignalWeak={!trustedFix}
      isCompact={isCompact}
    />
  );

  // An enlarged clue fills the viewport, so the compass is then pinned above it.
  return (
    <Screen
      title={title}
      onBack={onBack}
      headerActions={
        canStartAgain &&
        !isCompact && <StartAgainButton variant="icon" onConfirm={play.startAgain} />
      }
      footer={footer}
      testID="hunt-screen"
    >
      {isCompact && compass}
      <ScreenScrollView ref={scrollViewRef} tabIndex={0}>
        {isCompact && problem && <Banner {...problem} />}
        <Reveal onLayout={({ nativeEvent }) => (cardOffsetY.current = nativeEvent.layout.y)}>
          <ClueCard
            step={step}
            summary={summary}
            hasJustSolved={play.hasJustSolved}
            onHintLayout={scrollToHint}
          />
        </Reveal>
        {!isCompact && (
          <YStack flexGrow={1} justifyContent="center">
            {problem ? <LocationExplanation {...problem} /> : compass}
          </YStack>
        )}
        {canStartAgain && isCompact && (
          <XStack>
            <StartAgainButton variant="labelled" onConfirm={play.startAgain} />
          </XStack>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { flex: 2 }, arrive: { flex: 3 } });
