import type { ReactElement } from 'react';
import type { StampRecord } from '@rambla/core';
import { Button, Card, RowGroup, SectionHeading, Text, XStack, YStack } from '@/components/ui';
import { usePassport } from '@/hooks/usePassport';
import { passportStrings as strings } from '@/i18n/passport.strings';
import { PassportPage } from './PassportPage';
import { PassportProgressRow } from './PassportProgressRow';
import { Stamp } from './Stamp';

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

  function openEntry({ id, kind }: Pick<StampRecord, 'id' | 'kind'>): void {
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
        <Card>
          <PassportPage stamps={stamps} onPress={openEntry} />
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
          {activeEntries.map((entry) => (
            <PassportProgressRow
              key={`${entry.kind}-${entry.id}`}
              entry={entry}
              onPress={() => openEntry(entry)}
            />
          ))}
        </RowGroup>
      )}
    </YStack>
  );
}
