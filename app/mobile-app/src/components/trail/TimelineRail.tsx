import type { ReactElement } from 'react';
import { Icon, Text, YStack } from '@/components/ui';

export const DISC_SIZE = 32;

export type StopState = 'upcoming' | 'next' | 'visited';

const DISC_FILLS = { upcoming: '$soft', next: '$primary', visited: '$open' } as const;

interface TimelineRailProps {
  stopNumber: number;
  state: StopState;
  isLast: boolean;
}

/** A stop's numbered disc, and the line that leads down to the next stop. */
export function TimelineRail({
  stopNumber,
  state,
  isLast,
}: Readonly<TimelineRailProps>): ReactElement {
  return (
    <YStack aria-hidden alignItems="center" gap="$xs" paddingTop="$md" marginBottom={-8}>
      <YStack
        width={DISC_SIZE}
        height={DISC_SIZE}
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        backgroundColor={DISC_FILLS[state]}
      >
        {state === 'visited' ? (
          <Icon name="check" color="onStatus" />
        ) : (
          <Text
            weight="bold"
            color={state === 'next' ? 'onPrimary' : 'text'}
            allowFontScaling={false}
          >
            {stopNumber}
          </Text>
        )}
      </YStack>
      {!isLast && (
        <YStack
          flex={1}
          width={3}
          borderRadius="$pill"
          backgroundColor={state === 'visited' ? '$open' : '$soft'}
        />
      )}
    </YStack>
  );
}
