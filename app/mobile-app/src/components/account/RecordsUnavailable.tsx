import type { ReactElement } from 'react';
import { EmptyState, ScreenScrollView } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { meStrings } from '@/i18n/account.strings';
import { commonStrings } from '@/i18n/common.strings';
import { illustrations } from '@/theme/illustrations';

/** Shown in place of the user's records when storage can't be read. */
export function RecordsUnavailable(): ReactElement {
  const loadRecords = useAccount((state) => state.loadRecords);
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={illustrations.barrier}
        {...meStrings.loadFailed}
        action={{ label: commonStrings.retry, icon: 'refresh', onPress: loadRecords }}
      />
    </ScreenScrollView>
  );
}
