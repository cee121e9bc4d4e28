import type { ReactElement } from 'react';
import { commonStrings } from '@/i18n/common.strings';
import { YStack, type StackProps } from './Stack';

/** One placeholder shape. */
export function Skeleton(stackProps: Readonly<StackProps>): ReactElement {
  return <YStack height={16} borderRadius="$tile" backgroundColor="$soft" {...stackProps} />;
}

/** Groups placeholder shapes, so that a screen reader announces them once. */
export function SkeletonGroup(stackProps: Readonly<StackProps>): ReactElement {
  return (
    <YStack
      role="progressbar"
      aria-label={commonStrings.loading}
      gap="$md"
      testID="skeleton"
      {...stackProps}
    />
  );
}
