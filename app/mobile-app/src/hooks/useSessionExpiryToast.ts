import { useEffect, useEffectEvent } from 'react';
import { meStrings } from '@/i18n/account.strings';
import { useAccount } from './useAccount';
import { useToast } from './useToast';

/** A 401 hides the account's records on whichever screen is open, so the user is told there. */
export function useSessionExpiryToast(onSignIn: () => void): void {
  const hasSessionExpired = useAccount((state) => state.hasSessionExpired);
  const showToast = useToast();
  const showExpiryToast = useEffectEvent(() => {
    const action = { label: meStrings.guest.signIn, onPress: onSignIn };
    showToast({ message: meStrings.guest.expiredTitle, action });
  });

  useEffect(() => {
    if (hasSessionExpired) showExpiryToast();
  }, [hasSessionExpired]);
}
