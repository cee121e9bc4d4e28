import type { ReactElement } from 'react';
import { Card, Skeleton, SkeletonGroup, XStack, YStack } from '@/components/ui';

const NAME_WIDTHS = ['70%', '45%', '60%', '80%', '55%'] as const;

export function VenueListSkeleton(): ReactElement {
  return (
    <SkeletonGroup padding="$lg">
      <Card gap="$xl">
        {NAME_WIDTHS.map((width) => (
          <XStack key={width} gap="$md">
            <Skeleton width="$control" height="$control" />
            <YStack flex={1} gap="$sm">
              <Skeleton width={width} />
              <Skeleton width="35%" height={12} />
            </YStack>
          </XStack>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
