import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup, XStack } from '@/components/ui';

function SkeletonRow({
  widths,
  height,
}: Readonly<{ widths: number[]; height: number }>): ReactElement {
  return (
    <XStack gap="$sm">
      {widths.map((width, index) => (
        <Skeleton key={index} width={width} height={height} borderRadius="$panel" />
      ))}
    </XStack>
  );
}

export function ExploreSkeleton(): ReactElement {
  return (
    <SkeletonGroup flex={1} gap="$lg" padding="$lg" paddingTop={0} overflow="hidden">
      <Skeleton height="$control" borderRadius="$pill" />
      <SkeletonRow widths={[112, 124, 76, 76]} height={36} />
      <SkeletonRow widths={[76, 76, 76, 76, 76]} height={88} />
      <Skeleton width={150} height={22} />
      <SkeletonRow widths={[216, 216]} height={170} />
      <Skeleton width={120} height={22} />
      <Skeleton height={240} borderRadius="$panel" />
    </SkeletonGroup>
  );
}
