import type { ReactElement } from 'react';
import { formatDistance, type Route, type RouteProgress } from '@rambla/core';
import { lineHeights, spacing } from '@rambla/tokens';
import { Icon, Text, XStack, YStack } from '@/components/ui';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { directionsStrings, formatInstruction } from '@/i18n/directions.strings';
import { DESTINATION_ICON, getStepIcon } from './getStepIcon';

/** The card floats over the map, so it limits text scaling. The step list does not. */
const MAX_FONT_SCALE = 1.3;
const MAX_INSTRUCTION_LINE_COUNT = 2;

/** Calculated, not measured: a height that changed with each instruction would move the camera. */
export function getMaxNextTurnCardHeight(fontScale: number): number {
  const textHeight = lineHeights.meta + MAX_INSTRUCTION_LINE_COUNT * lineHeights.body;
  return textHeight * Math.min(fontScale, MAX_FONT_SCALE) + 2 * spacing.sm;
}

interface NextTurnCardProps {
  route: Route;
  progress: RouteProgress;
  destinationName: string;
}

export function NextTurnCard({
  route,
  progress,
  destinationName,
}: Readonly<NextTurnCardProps>): ReactElement {
  const nextStep = route.steps[progress.stepIndex + 1];
  const instruction = nextStep
    ? formatInstruction(nextStep)
    : directionsStrings.getFinalInstruction(destinationName);
  useVoiceOverAnnouncement(instruction);
  const textProps = { color: 'onPrimary', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <XStack
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderRadius="$tile"
      backgroundColor="$primary"
      testID="next-turn"
    >
      <Icon
        name={nextStep ? getStepIcon(nextStep) : DESTINATION_ICON}
        size={30}
        color="onPrimary"
      />
      <YStack flex={1}>
        <Text variant="meta" {...textProps}>
          {directionsStrings.getTurnDistance(formatDistance(progress.stepRemainingMeters))}
        </Text>
        <Text
          weight="bold"
          numberOfLines={MAX_INSTRUCTION_LINE_COUNT}
          aria-live="polite"
          {...textProps}
        >
          {instruction}
        </Text>
      </YStack>
    </XStack>
  );
}
