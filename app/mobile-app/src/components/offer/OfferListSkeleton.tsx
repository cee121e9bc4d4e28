import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup, XStack, YStack } from '@/components/ui';
import { Ticket } from './Ticket';

const TITLE_WIDTHS = ['85%', '60%', '75%'] as const;

export function OfferListSkeleton(): ReactElement {
  return (
    <SkeletonGroup padding="$lg">
      {TITLE_WIDTHS.map((width) => (
        <Ticket key={width} stub={<Skeleton width={110} height={26} />}>
          <XStack gap="$md">
            <YStack flex={1} gap="$sm">
              <Skeleton width={width} height={22} />
              <Skeleton width="45%" />
            </YStack>
            <Skeleton width={68} height={68} />
          </XStack>
          <Skeleton height={12} />
        </Ticket>
      ))}
    </SkeletonGroup>
  );
}
