import type { ReactElement } from 'react';
import { Button, Card, RowGroup, SectionHeading, Text, XStack, YStack } from '@/components/ui';
import { useHuntEntries, useTrailEntries } from '@/hooks/useProgress';
import { passportStrings as strings } from '@/i18n/passport.strings';
import { PassportPage, type PassportEntry } from './PassportPage';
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
  const huntEntries = useHuntEntries().map<PassportEntry>(({ hunt, summary }) => ({
    key: `hunt-${hunt.id}`,
    kind: 'hunt',
    title: hunt.title,
    summary,
    onPress: () => onHuntPress(hunt.id),
  }));
  const trailEntries = useTrailEntries().map<PassportEntry>(({ trail, summary }) => ({
    key: `trail-${trail.id}`,
    kind: trail.theme,
    title: trail.title,
    summary,
    onPress: () => onTrailPress(trail.id),
  }));
  const entries = [...huntEntries, ...trailEntries];
  const stampCount = entries.filter(({ summary }) => summary.stampedAt).length;
  const activeEntries = entries.filter(({ summary }) => summary.state === 'inProgress');

  return (
    <YStack gap="$md" testID="passport">
      <SectionHeading
        title={strings.title}
        subtitle={
          entries.length > 0 ? strings.getStampCount(stampCount, entries.length) : undefined
        }
      />
      {stampCount > 0 ? (
        <Card>
          <PassportPage entries={entries} />
        </Card>
      ) : (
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
            <PassportProgressRow key={entry.key} entry={entry} />
          ))}
        </RowGroup>
      )}
    </YStack>
  );
}
