import type { ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { HuntList } from '@/components/hunt/HuntList';
import { HuntListSkeleton } from '@/components/hunt/HuntListSkeleton';
import { Screen } from '@/components/ui';
import { huntsStrings } from '@/i18n/hunts.strings';
import type { RootScreenProps } from '@/navigation/routes.types';

export function HuntsScreen({ navigation }: Readonly<RootScreenProps<'Hunts'>>): ReactElement {
  return (
    <Screen title={huntsStrings.title} onBack={navigation.goBack} testID="hunts-screen">
      <ContentGate skeleton={<HuntListSkeleton />}>
        <HuntList onHuntPress={(huntId) => navigation.navigate('Hunt', { huntId })} />
      </ContentGate>
    </Screen>
  );
}
