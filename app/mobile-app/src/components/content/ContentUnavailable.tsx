import type { ReactElement } from 'react';
import { EmptyState, ScreenScrollView } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useContent } from '@/hooks/useContent';
import { useIsOnline } from '@/hooks/useIsOnline';
import { commonStrings } from '@/i18n/common.strings';
import { contentStrings } from '@/i18n/content.strings';
import { illustrations } from '@/theme/illustrations';

/** Shown when there is no cache and the download failed. */
export function ContentUnavailable(): ReactElement {
  const { city } = useServices();
  const isOnline = useIsOnline();
  const isRefreshing = useContent((state) => state.isRefreshing);
  const refresh = useContent((state) => state.refresh);
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={illustrations.antenna}
        title={isOnline ? contentStrings.unreachableTitle : contentStrings.offlineTitle}
        message={contentStrings.getUnavailableMessage(city.name)}
        action={{
          label: commonStrings.retry,
          icon: 'refresh',
          isBusy: isRefreshing,
          onPress: refresh,
        }}
        testID="content-unavailable"
      />
    </ScreenScrollView>
  );
}
