import type { ReactElement } from 'react';
import type { ProgressSummary } from '@rambla/core';
import { ProgressBar, Text, XStack, YStack } from '@/components/ui';
import { passportStrings } from '@/i18n/passport.strings';

export function formatTrailProgress({ state, doneCount, totalCount }: ProgressSummary): string {
  return state === 'inProgress'
    ? passportStrings.getStopProgress(doneCount, totalCount)
    : passportStrings.states[state];
}

export function TrailProgressLine({
  summary,
}: Readonly<{ summary: ProgressSummary }>): ReactElement {
  const label = formatTrailProgress(summary);
  const fraction = summary.state === 'completed' ? 1 : summary.doneCount / summary.totalCount;
  return (
    <XStack gap="$md">
      <YStack aria-hidden flex={1}>
        <ProgressBar accessibilityLabel={label} fraction={fraction} />
      </YStack>
      <Text
        variant="meta"
        weight="bold"
        color={summary.state === 'notStarted' ? 'muted' : 'accent'}
      >
        {label}
      </Text>
    </XStack>
  );
}
