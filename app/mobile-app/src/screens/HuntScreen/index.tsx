import type { ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { EmptyState, Screen, ScreenScrollView, Skeleton, SkeletonGroup } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useContent } from '@/hooks/useContent';
import { huntsStrings as strings } from '@/i18n/hunts.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { HuntGame } from './HuntGame';

export function HuntScreen({ navigation, route }: Readonly<RootScreenProps<'Hunt'>>): ReactElement {
  const hunt = useContent((state) => state.hunts.find(({ id }) => id === route.params.huntId));
  const isProgressLoading = useAccount((state) => state.loadStatus === 'loading');
  if (hunt && !isProgressLoading)
    return <HuntGame key={hunt.id} hunt={hunt} navigation={navigation} />;

  const skeleton = (
    <SkeletonGroup padding="$lg" gap="$xxl">
      <Skeleton height={160} borderRadius="$panel" />
      <Skeleton width={260} height={260} alignSelf="center" borderRadius="$pill" />
    </SkeletonGroup>
  );
  return (
    <Screen onBack={navigation.goBack} testID="hunt-screen">
      {isProgressLoading ? (
        skeleton
      ) : (
        <ContentGate skeleton={skeleton}>
          <ScreenScrollView>
            <EmptyState
              illustration={illustrations.compass}
              title={strings.missingTitle}
              action={{ label: strings.missingAction, onPress: () => navigation.popTo('Hunts') }}
            />
          </ScreenScrollView>
        </ContentGate>
      )}
    </Screen>
  );
}
