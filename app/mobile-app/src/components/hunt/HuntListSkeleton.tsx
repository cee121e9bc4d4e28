import type { ReactElement } from 'react';
import { Card, Skeleton, SkeletonGroup, XStack, YStack } from '@/components/ui';

const TITLE_WIDTHS = ['85%', '65%'] as const;

export function HuntListSkeleton(): ReactElement {
  return (
    <SkeletonGroup padding="$lg">
      <Skeleton height={120} borderRadius="$panel" />
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} gap="$md">
          <XStack gap="$lg">
            <Skeleton width={88} height={88} borderRadius="$pill" />
            <YStack flex={1} gap="$sm">
              <Skeleton width={width} height={22} />
              <Skeleton width="50%" />
            </YStack>
          </XStack>
          <Skeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
