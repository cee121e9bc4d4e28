import type { ReactElement } from 'react';
import type { PlannedStop } from '@rambla/core';
import { Icon, Text, XStack } from '@/components/ui';
import { formatIncomingLeg } from '@/i18n/formatItinerary';
import { preventBreaksInDetails } from '@/i18n/lineBreaks';

/** The walk from the previous stop to `stop`. */
export function LegLabel({ stop }: Readonly<{ stop: PlannedStop }>): ReactElement {
  return (
    <XStack gap="$xs" flexShrink={1}>
      <Icon name={stop.stopNumber === 1 ? 'flag' : 'directions-walk'} size={16} color="accent" />
      <Text variant="meta" weight="bold" color="accent">
        {preventBreaksInDetails(formatIncomingLeg(stop))}
      </Text>
    </XStack>
  );
}
