import { useState, type ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { HuntList } from '@/components/hunt/HuntList';
import { HuntListSkeleton } from '@/components/hunt/HuntListSkeleton';
import { TrailList } from '@/components/trail/TrailList';
import { TrailListSkeleton } from '@/components/trail/TrailListSkeleton';
import { PageHeading, Screen, SegmentedTabs, YStack } from '@/components/ui';
import { huntsStrings } from '@/i18n/hunts.strings';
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
      <PageHeading {...(selectedTab === 'trails' ? strings : huntsStrings).heading} />
      <SegmentedTabs options={TABS} value={selectedTab} onChange={setSelectedTab} />
    </YStack>
  );
  const skeleton = (
    <>
      {heading}
      {selectedTab === 'trails' ? <TrailListSkeleton /> : <HuntListSkeleton />}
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
