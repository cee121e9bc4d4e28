import type { ReactElement } from 'react';
import { Card, Skeleton, SkeletonGroup, YStack } from '@/components/ui';

const TITLE_WIDTHS = ['70%', '55%'] as const;

export function TrailListSkeleton(): ReactElement {
  return (
    <SkeletonGroup padding="$lg">
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} padding="$sm">
          <Skeleton height={160} />
          <YStack gap="$sm" padding="$sm" paddingTop="$md">
            <Skeleton width={width} height={22} />
            <Skeleton width="45%" height={12} />
            <Skeleton height={8} />
          </YStack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
