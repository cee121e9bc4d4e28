import type { ReactElement } from 'react';
import type { Venue } from '@rambla/core';
import { IconDisc, Text, XStack, type IconName } from '@/components/ui';
import { useVenuesById } from '@/hooks/useContent';
import { syncStrings } from '@/i18n/account.strings';
import type { QueueEntry, RecordKind } from '@/services/sync/userRecords';

const MAX_ROW_COUNT = 5;
const strings = syncStrings.review;

const ICONS: Record<RecordKind, IconName> = {
  favourites: 'favorite',
  itineraries: 'event-note',
  progress: 'explore',
};

function getRecordName(entry: QueueEntry, venuesById: ReadonlyMap<string, Venue>): string {
  switch (entry.kind) {
    case 'favourites':
      return venuesById.get(entry.change.venueId)?.name ?? strings.favourite;
    case 'itineraries':
      return entry.change.itinerary.name;
    case 'progress':
      return strings.progress;
  }
}

export function RejectedChangeList({
  entries,
}: Readonly<{ entries: readonly QueueEntry[] }>): ReactElement {
  const venuesById = useVenuesById();
  return (
    <>
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <XStack key={entry.change.changeId} gap="$md">
          <IconDisc name={ICONS[entry.kind]} />
          <Text weight="bold">{getRecordName(entry, venuesById)}</Text>
        </XStack>
      ))}
      {entries.length > MAX_ROW_COUNT && (
        <Text color="muted">{strings.getMoreChanges(entries.length - MAX_ROW_COUNT)}</Text>
      )}
    </>
  );
}
