import type { ReactElement } from 'react';
import { IconButton, ListRow, type IconName } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { syncStrings as strings } from '@/i18n/account.strings';
import type { SyncStatus } from '@/services/sync/syncScheduler';
import type { Tone } from '@/theme';

interface SyncDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

function describeSync(
  status: SyncStatus,
  pendingCount: number,
  isOnline: boolean,
): SyncDescription {
  const waitingTitle = pendingCount > 0 ? strings.getWaiting(pendingCount) : undefined;
  if (status === 'syncing') return { icon: 'cloud-sync', tone: 'accent', title: strings.syncing };
  if (!isOnline) {
    const title = waitingTitle ?? strings.offline;
    return { icon: 'cloud-off', tone: 'reward', title, subtitle: strings.offlineHint };
  }
  if (status === 'failed' || waitingTitle) {
    const title = waitingTitle ?? strings.failed;
    return { icon: 'sync-problem', tone: 'reward', title, subtitle: strings.failedHint };
  }
  return { icon: 'cloud-done', tone: 'accent', title: strings.synced };
}

export function SyncStatusRow(): ReactElement {
  const syncStatus = useAccount((state) => state.syncStatus);
  const pendingChangeCount = useAccount((state) => state.pendingChangeCount);
  const syncNow = useAccount((state) => state.syncNow);
  const isOnline = useIsOnline();
  return (
    <ListRow
      {...describeSync(syncStatus, pendingChangeCount, isOnline)}
      testID="sync-status"
      trailing={
        <IconButton
          icon="sync"
          color="accent"
          fill={null}
          accessibilityLabel={strings.syncNow}
          disabled={syncStatus === 'syncing'}
          onPress={syncNow}
        />
      }
    />
  );
}
