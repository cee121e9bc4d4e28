import type { ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { HuntList } from '@/components/hunt/HuntList';
import { TrailListSkeleton } from '@/components/trail/TrailListSkeleton';
import { Screen } from '@/components/ui';
import { huntsStrings } from '@/i18n/hunts.strings';
import type { RootScreenProps } from '@/navigation/routes.types';

export function HuntsScreen({ navigation }: Readonly<RootScreenProps<'Hunts'>>): ReactElement {
  return (
    <Screen title={huntsStrings.title} onBack={navigation.goBack} testID="hunts-screen">
      <ContentGate skeleton={<TrailListSkeleton />}>
        <HuntList onHuntPress={(huntId) => navigation.navigate('Hunt', { huntId })} />
      </ContentGate>
    </Screen>
  );
}
