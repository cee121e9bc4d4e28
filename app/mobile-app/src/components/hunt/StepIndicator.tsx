import type { ReactElement } from 'react';
import type { ProgressSummary } from '@rambla/core';
import { XStack, YStack } from '@/components/ui';
import { passportStrings } from '@/i18n/passport.strings';

const CURRENT_SEGMENT_OPACITY = 0.35;

/** One segment per clue: filled if it is solved, and tinted for the current one. */
export function StepIndicator({ summary }: Readonly<{ summary: ProgressSummary }>): ReactElement {
  const { doneCount, totalCount } = summary;
  return (
    <XStack
      gap="$xs"
      role="progressbar"
      aria-label={passportStrings.getClueProgress(doneCount, totalCount)}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <YStack
          key={index}
          flex={1}
          height={6}
          borderRadius="$pill"
          opacity={index === doneCount ? CURRENT_SEGMENT_OPACITY : 1}
          backgroundColor={index <= doneCount ? '$primary' : '$soft'}
        />
      ))}
    </XStack>
  );
}
