import type { ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { EmptyState, useBottomPadding, YStack } from '@/components/ui';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useHuntEntries, type HuntEntry } from '@/hooks/useProgress';
import { useScrollToTopRef } from '@/hooks/useScrollToTopRef';
import { huntsStrings as strings } from '@/i18n/hunts.strings';
import { illustrations } from '@/theme/illustrations';
import { HowToPlay } from './HowToPlay';
import { HuntCard } from './HuntCard';

interface HuntListProps {
  /** Scrolls with the list, and must include its horizontal padding. */
  heading?: ReactElement;
  onHuntPress: (huntId: string) => void;
}

export function HuntList({ heading, onHuntPress }: Readonly<HuntListProps>): ReactElement {
  const entries = useHuntEntries();
  const listRef = useScrollToTopRef<HuntEntry>();
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ hunt }) => hunt.id}
      renderItem={({ item }) => (
        <YStack paddingHorizontal="$lg" paddingTop="$md">
          <HuntCard {...item} onPress={onHuntPress} />
        </YStack>
      )}
      ListHeaderComponent={
        <>
          {heading}
          <YStack gap="$md" paddingHorizontal="$lg" paddingTop="$md">
            <LastUpdatedLabel />
            {entries.length > 0 && <HowToPlay />}
          </YStack>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={illustrations.compass}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        />
      }
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      testID="hunt-list"
      {...refreshProps}
    />
  );
}
