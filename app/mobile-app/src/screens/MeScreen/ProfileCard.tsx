import type { ReactElement } from 'react';
import { format } from 'date-fns/format';
import type { UserProfile } from '@rambla/core';
import { RowGroup, Text, XStack, YStack } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { meStrings } from '@/i18n/account.strings';
import { allowBreaksInEmail } from '@/i18n/lineBreaks';
import { IdentityHeader } from './IdentityHeader';
import { RejectedChangesRow } from './RejectedChangesRow';
import { SyncStatusRow } from './SyncStatusRow';

function Avatar({ name }: Readonly<{ name: string }>): ReactElement {
  const [initial = ''] = name;
  return (
    <XStack
      aria-hidden
      width="$row"
      height="$row"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor="$primary"
    >
      <Text variant="heading" color="onPrimary" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Text>
    </XStack>
  );
}

export function ProfileCard({ user }: Readonly<{ user: UserProfile }>): ReactElement {
  const rejectedEntries = useAccount((state) => state.rejectedEntries);
  const name = user.displayName || user.email;

  return (
    <RowGroup>
      <YStack padding="$lg" testID="profile-card">
        <IdentityHeader avatar={<Avatar name={name} />}>
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {user.displayName || allowBreaksInEmail(user.email)}
          </Text>
          {name !== user.email && (
            <Text variant="meta" color="muted" maxFontSizeMultiplier={1.4}>
              {allowBreaksInEmail(user.email)}
            </Text>
          )}
          <Text variant="meta" color="muted" maxFontSizeMultiplier={1.4}>
            {meStrings.getMemberSince(format(user.createdAt, 'MMMM yyyy'))}
          </Text>
        </IdentityHeader>
      </YStack>
      {rejectedEntries.length > 0 ? (
        <RejectedChangesRow entries={rejectedEntries} />
      ) : (
        <SyncStatusRow />
      )}
    </RowGroup>
  );
}
