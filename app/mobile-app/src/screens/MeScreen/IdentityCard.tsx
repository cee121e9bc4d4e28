import type { ReactElement } from 'react';
import { LoadFailedBanner } from '@/components/account/LoadFailedBanner';
import { Skeleton, SkeletonGroup } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { GuestCard } from './GuestCard';
import { ProfileCard } from './ProfileCard';

export function IdentityCard({ onSignIn }: Readonly<{ onSignIn: () => void }>): ReactElement {
  const loadStatus = useAccount((state) => state.loadStatus);
  const user = useAccount((state) => state.user);

  if (loadStatus === 'failed') return <LoadFailedBanner />;
  if (loadStatus === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton height={152} borderRadius="$panel" />
      </SkeletonGroup>
    );
  }
  return user ? <ProfileCard user={user} /> : <GuestCard onSignIn={onSignIn} />;
}
