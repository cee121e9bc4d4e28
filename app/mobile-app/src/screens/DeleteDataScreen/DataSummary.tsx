import type { ReactElement } from 'react';
import { ListRow, RowGroup, Text, YStack } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { deleteDataStrings as strings } from '@/i18n/account.strings';

export function DataSummary({ message }: Readonly<{ message: string }>): ReactElement {
  // Unreadable storage may still hold records, so counts of zero would mislead.
  const hasCounts = useAccount((state) => state.loadStatus === 'ready');
  const favouriteCount = useAccount((state) => state.favourites.length);
  const itineraryCount = useAccount((state) => state.itineraries.length);
  const { trailProgress, huntProgress } = useAccount((state) => state.progress);
  const rows = [
    { icon: 'favorite', title: strings.favourites, count: favouriteCount },
    { icon: 'event-note', title: strings.itineraries, count: itineraryCount },
    { icon: 'explore', title: strings.progress, count: trailProgress.length + huntProgress.length },
  ] as const;

  return (
    <RowGroup>
      <YStack gap="$xs" padding="$lg">
        <Text variant="title" color="closed" role="heading" aria-level={2}>
          {strings.heading}
        </Text>
        <Text color="muted">{message}</Text>
      </YStack>
      {hasCounts &&
        rows.map(({ icon, title, count }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            trailing={<Text variant="title">{count}</Text>}
          />
        ))}
    </RowGroup>
  );
}
