import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

interface IdentityHeaderProps {
  avatar: ReactNode;
  children: ReactNode;
}

/** With enlarged text, `avatar` moves above `children`, which need the whole width. */
export function IdentityHeader({ avatar, children }: Readonly<IdentityHeaderProps>): ReactElement {
  return useIsCompactLayout() ? (
    <YStack gap="$sm">
      <XStack>{avatar}</XStack>
      <YStack gap={2}>{children}</YStack>
    </YStack>
  ) : (
    <XStack gap="$lg">
      {avatar}
      <YStack flex={1} gap={2}>
        {children}
      </YStack>
    </XStack>
  );
}
