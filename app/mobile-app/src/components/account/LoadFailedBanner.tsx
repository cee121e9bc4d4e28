import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { meStrings } from '@/i18n/account.strings';
import { commonStrings } from '@/i18n/common.strings';

/** Shown in place of the user's records when storage can't be read. */
export function LoadFailedBanner(): ReactElement {
  const loadRecords = useAccount((state) => state.loadRecords);
  return (
    <Banner
      icon="error-outline"
      tone="closed"
      action={{ label: commonStrings.retry, onPress: loadRecords }}
      {...meStrings.loadFailed}
    />
  );
}
