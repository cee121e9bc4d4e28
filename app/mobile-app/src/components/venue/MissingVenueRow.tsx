import type { ReactElement, ReactNode } from 'react';
import { Icon, IconButton, Text, XStack, YStack } from '@/components/ui';
import { venueStrings } from '@/i18n/venue.strings';

interface MissingVenueRowProps {
  onRemove?: () => void;
  trailing?: ReactNode;
}

/** A saved venue that the content no longer has. */
export function MissingVenueRow({
  onRemove,
  trailing,
}: Readonly<MissingVenueRowProps>): ReactElement {
  return (
    <XStack
      gap="$md"
      paddingLeft="$lg"
      paddingRight="$sm"
      paddingVertical="$md"
      testID="missing-venue-row"
    >
      <XStack
        width="$control"
        height="$control"
        justifyContent="center"
        borderRadius="$tile"
        backgroundColor="$soft"
      >
        <Icon name="wrong-location" size={24} color="muted" />
      </XStack>
      <YStack flex={1}>
        <Text weight="bold">{venueStrings.missingTitle}</Text>
        <Text variant="meta" color="muted">
          {venueStrings.missingMessage}
        </Text>
      </YStack>
      {onRemove && (
        <IconButton
          icon="delete-outline"
          color="closed"
          fill={null}
          accessibilityLabel={venueStrings.removeMissing}
          onPress={onRemove}
        />
      )}
      {trailing}
    </XStack>
  );
}
