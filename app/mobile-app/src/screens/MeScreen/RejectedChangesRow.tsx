import { useState, type ReactElement } from 'react';
import { Button, ListRow, Sheet, Text } from '@/components/ui';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { syncStrings } from '@/i18n/account.strings';
import { commonStrings } from '@/i18n/common.strings';
import type { QueueEntry } from '@/services/sync/userRecords';
import { RejectedChangeList } from './RejectedChangeList';

const strings = syncStrings.review;

export function RejectedChangesRow({
  entries,
}: Readonly<{ entries: readonly QueueEntry[] }>): ReactElement {
  const { retryRejectedChanges, discardRejectedChanges } = useStores().account.getState();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => Promise<void>): void {
    setIsOpen(false);
    action().catch(() => showToast({ message: commonStrings.saveFailed }));
  }

  return (
    <>
      <ListRow
        icon="sync-problem"
        tone="closed"
        title={syncStrings.getRejected(entries.length)}
        subtitle={strings.open}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={strings.title}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button label={strings.retry} onPress={() => runAction(retryRejectedChanges)} />
            <Button
              label={strings.getDiscard(entries.length)}
              variant="destructiveGhost"
              onPress={() => runAction(discardRejectedChanges)}
            />
          </>
        }
      >
        <Text color="muted">{strings.message}</Text>
        <RejectedChangeList entries={entries} />
      </Sheet>
    </>
  );
}
