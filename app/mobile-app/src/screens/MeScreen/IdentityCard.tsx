import type { ReactElement } from 'react';
import { Banner, Skeleton, SkeletonGroup } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { meStrings } from '@/i18n/account.strings';
import { commonStrings } from '@/i18n/common.strings';
import { GuestCard } from './GuestCard';
import { ProfileCard } from './ProfileCard';

export function IdentityCard({ onSignIn }: Readonly<{ onSignIn: () => void }>): ReactElement {
  const loadStatus = useAccount((state) => state.loadStatus);
  const user = useAccount((state) => state.user);
  const loadRecords = useAccount((state) => state.loadRecords);

  if (loadStatus === 'failed') {
    const action = { label: commonStrings.retry, onPress: loadRecords };
    return <Banner icon="error-outline" tone="closed" {...meStrings.loadFailed} action={action} />;
  }
  if (loadStatus === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton height={152} borderRadius="$panel" />
      </SkeletonGroup>
    );
  }
  return user ? <ProfileCard user={user} /> : <GuestCard onSignIn={onSignIn} />;
}
