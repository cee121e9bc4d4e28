import { useEffect } from 'react';
import { useStores } from '@/hooks/useAppContext';
import { useContent } from '@/hooks/useContent';
import { isReadingCache } from '@/stores/content.store';

/**
 * Starts the account store once the first screen has rendered its content. Explore needs none of the
 * user's records, and validating and syncing them would delay its first frame.
 */
export function AccountStarter(): null {
  const { account } = useStores();
  const isCachePending = useContent(isReadingCache);
  useEffect(() => {
    if (!isCachePending) return account.getState().start();
  }, [account, isCachePending]);
  return null;
}
