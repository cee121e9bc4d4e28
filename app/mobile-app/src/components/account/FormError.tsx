import type { ReactElement } from 'react';
import { Icon, Text, XStack } from '@/components/ui';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

/** A failure that belongs to no single field. */
export function FormError({ message }: Readonly<{ message?: string }>): ReactElement | null {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <XStack
      gap="$sm"
      alignItems="flex-start"
      padding="$md"
      borderRadius="$input"
      backgroundColor="$closedTonal"
    >
      <Icon name="error-outline" color="closed" />
      <Text variant="meta" role="alert" aria-live="polite">
        {message}
      </Text>
    </XStack>
  );
}
