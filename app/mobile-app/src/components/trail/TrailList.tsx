import { useState, type ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import { TRAIL_THEMES, type TrailTheme } from '@rambla/core';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { STAMP_ICONS } from '@/components/passport/stampStyle';
import { Chip, ChipRow, EmptyState, useBottomPadding, YStack } from '@/components/ui';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useTrailEntries, type TrailEntry } from '@/hooks/useProgress';
import { useScrollToTopRef } from '@/hooks/useScrollToTopRef';
import { trailsStrings as strings } from '@/i18n/trails.strings';
import { illustrations } from '@/theme/illustrations';
import { TrailCard } from './TrailCard';

/** The cards are tall, so FlashList's default would mount several that are off screen. */
const DRAW_DISTANCE = 100;

interface TrailListProps {
  /** Scrolls with the list, and must include its horizontal padding. */
  heading: ReactElement;
  onTrailPress: (trailId: string) => void;
}

export function TrailList({ heading, onTrailPress }: Readonly<TrailListProps>): ReactElement {
  const [selectedTheme, setSelectedTheme] = useState<TrailTheme>();
  const allEntries = useTrailEntries();
  const entries = allEntries.filter(({ trail }) => !selectedTheme || trail.theme === selectedTheme);
  const listRef = useScrollToTopRef<TrailEntry>();
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();
  const showAll = (): void => setSelectedTheme(undefined);

  const header = (
    <YStack gap="$sm" paddingBottom="$sm">
      {heading}
      {allEntries.length > 0 && (
        <ChipRow>
          <Chip label={strings.allThemes} isSelected={!selectedTheme} onPress={showAll} />
          {TRAIL_THEMES.map((theme) => (
            <Chip
              key={theme}
              label={strings.themes[theme]}
              icon={STAMP_ICONS[theme]}
              isSelected={theme === selectedTheme}
              onPress={() => setSelectedTheme(theme === selectedTheme ? undefined : theme)}
            />
          ))}
        </ChipRow>
      )}
      <LastUpdatedLabel marginHorizontal="$lg" />
    </YStack>
  );
  const emptyText = selectedTheme
    ? { title: strings.emptyThemeTitle, action: { label: strings.showAll, onPress: showAll } }
    : { title: strings.emptyTitle, message: strings.emptyMessage };

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ trail }) => trail.id}
      renderItem={({ item }) => (
        <YStack paddingHorizontal="$lg" paddingBottom="$md">
          <TrailCard {...item} onPress={onTrailPress} />
        </YStack>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState illustration={illustrations.shoe} {...emptyText} />}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      testID="trail-list"
      {...refreshProps}
    />
  );
}
