import { useState, type ReactElement } from 'react';
import type { StampRecord } from '@rambla/core';
import {
  Button,
  Card,
  ListRow,
  ListSheet,
  RowGroup,
  SectionHeading,
  Text,
  XStack,
  YStack,
} from '@/components/ui';
import { usePassport } from '@/hooks/usePassport';
import { passportStrings as strings } from '@/i18n/passport.strings';
import { PassportPage } from './PassportPage';
import { PassportProgressRow } from './PassportProgressRow';
import { PassportStampRow } from './PassportStampRow';
import { Stamp } from './Stamp';

/** The screen shows the latest stamps and the first entries under way. A sheet lists all of each. */
const MAX_STAMP_COUNT = 6;
const MAX_ACTIVE_ENTRY_COUNT = 4;

type EntryIdentity = Pick<StampRecord, 'id' | 'kind'>;

function getEntryKey({ kind, id }: EntryIdentity): string {
  return `${kind}-${id}`;
}

interface PassportProps {
  onTrailPress: (trailId: string) => void;
  onHuntPress: (huntId: string) => void;
  onBrowsePress: () => void;
}

/** The stamps earned and the trails and hunts under way, all derived from progress. */
export function Passport({
  onTrailPress,
  onHuntPress,
  onBrowsePress,
}: Readonly<PassportProps>): ReactElement {
  const { stamps, totalCount, activeEntries } = usePassport();
  const [openSheet, setOpenSheet] = useState<'stamps' | 'activeEntries'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function openEntry({ id, kind }: EntryIdentity): void {
    closeSheet();
    if (kind === 'hunt') onHuntPress(id);
    else onTrailPress(id);
  }

  return (
    <YStack gap="$md" testID="passport">
      <SectionHeading
        title={strings.title}
        subtitle={totalCount > 0 ? strings.getStampCount(stamps.length, totalCount) : undefined}
      />
      {stamps.length > 0 && (
        <Card gap="$lg">
          <PassportPage stamps={stamps.slice(-MAX_STAMP_COUNT)} onPress={openEntry} />
          {stamps.length > MAX_STAMP_COUNT && (
            <Button
              label={strings.getShowAllStamps(stamps.length)}
              variant="soft"
              size="medium"
              onPress={() => setOpenSheet('stamps')}
            />
          )}
        </Card>
      )}
      {stamps.length === 0 && activeEntries.length === 0 && (
        <Card gap="$md" alignItems="center">
          <XStack gap="$sm">
            <Stamp kind="art" size={64} />
            <Stamp kind="hunt" size={84} />
            <Stamp kind="architecture" size={64} />
          </XStack>
          <Text color="muted" align="center">
            {strings.emptyMessage}
          </Text>
          <Button label={strings.browse} variant="soft" size="medium" onPress={onBrowsePress} />
        </Card>
      )}
      {activeEntries.length > 0 && (
        <RowGroup>
          {activeEntries.slice(0, MAX_ACTIVE_ENTRY_COUNT).map((entry) => (
            <PassportProgressRow
              key={getEntryKey(entry)}
              entry={entry}
              onPress={() => openEntry(entry)}
            />
          ))}
          {activeEntries.length > MAX_ACTIVE_ENTRY_COUNT && (
            <ListRow
              title={strings.getShowAllWalks(activeEntries.length)}
              onPress={() => setOpenSheet('activeEntries')}
            />
          )}
        </RowGroup>
      )}
      {openSheet === 'stamps' && (
        <ListSheet
          title={strings.allStamps}
          items={[...stamps].reverse()}
          getKey={getEntryKey}
          renderRow={(stamp) => <PassportStampRow stamp={stamp} onPress={() => openEntry(stamp)} />}
          onClose={closeSheet}
          testID="stamps-sheet"
        />
      )}
      {openSheet === 'activeEntries' && (
        <ListSheet
          title={strings.allWalks}
          items={activeEntries}
          getKey={getEntryKey}
          renderRow={(entry) => (
            <PassportProgressRow entry={entry} onPress={() => openEntry(entry)} />
          )}
          onClose={closeSheet}
          testID="active-entries-sheet"
        />
      )}
    </YStack>
  );
}
