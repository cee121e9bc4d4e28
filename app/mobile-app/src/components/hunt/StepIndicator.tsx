import type { ReactElement } from 'react';
import type { ProgressSummary } from '@rambla/core';
import { XStack, YStack } from '@/components/ui';
import { passportStrings } from '@/i18n/passport.strings';

/** One segment per clue, filled once the clue is solved. */
export function StepIndicator({ summary }: Readonly<{ summary: ProgressSummary }>): ReactElement {
  const { state, totalCount } = summary;
  const doneCount = state === 'completed' ? totalCount : summary.doneCount;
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
          backgroundColor={index < doneCount ? '$primary' : '$soft'}
        />
      ))}
    </XStack>
  );
}
