import { useState, type ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { HuntList } from '@/components/hunt/HuntList';
import { TrailList } from '@/components/trail/TrailList';
import { TrailListSkeleton } from '@/components/trail/TrailListSkeleton';
import { PageHeading, Screen, SegmentedTabs, YStack } from '@/components/ui';
import { trailsStrings as strings } from '@/i18n/trails.strings';
import type { TabScreenProps } from '@/navigation/routes.types';

const TABS = [
  { value: 'trails', label: strings.tabs.trails, icon: 'route' },
  { value: 'hunts', label: strings.tabs.hunts, icon: 'explore' },
] as const;

export function TrailsScreen({ navigation }: Readonly<TabScreenProps<'Trails'>>): ReactElement {
  const [selectedTab, setSelectedTab] = useState<'trails' | 'hunts'>('trails');
  const heading = (
    <YStack gap="$md" padding="$lg" paddingBottom={0}>
      <PageHeading title={strings.title} subtitle={strings.subtitle} />
      <SegmentedTabs options={TABS} value={selectedTab} onChange={setSelectedTab} />
    </YStack>
  );
  const skeleton = (
    <>
      {heading}
      <TrailListSkeleton />
    </>
  );
  return (
    <Screen testID="trails-screen">
      <ContentGate skeleton={skeleton}>
        {selectedTab === 'trails' ? (
          <TrailList
            heading={heading}
            onTrailPress={(trailId) => navigation.navigate('Trail', { trailId })}
          />
        ) : (
          <HuntList
            heading={heading}
            onHuntPress={(huntId) => navigation.navigate('Hunt', { huntId })}
          />
        )}
      </ContentGate>
    </Screen>
  );
}
