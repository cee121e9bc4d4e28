import type { ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { TrailListSkeleton } from '@/components/trail/TrailListSkeleton';
import { EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useContent } from '@/hooks/useContent';
import { trailsStrings as strings } from '@/i18n/trails.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { TrailDetail } from './TrailDetail';

export function TrailScreen({
  navigation,
  route,
}: Readonly<RootScreenProps<'Trail'>>): ReactElement {
  const trail = useContent((state) => state.trails.find(({ id }) => id === route.params.trailId));
  const isProgressLoading = useAccount((state) => state.loadStatus === 'loading');
  if (trail && !isProgressLoading)
    return <TrailDetail key={trail.id} trail={trail} navigation={navigation} />;

  const skeleton = <TrailListSkeleton />;
  return (
    <Screen onBack={navigation.goBack} testID="trail-screen">
      {isProgressLoading ? (
        skeleton
      ) : (
        <ContentGate skeleton={skeleton}>
          <ScreenScrollView>
            <EmptyState
              illustration={illustrations.shoe}
              title={strings.missingTitle}
              action={{
                label: strings.missingAction,
                onPress: () => navigation.popTo('Tabs', { screen: 'Trails' }),
              }}
            />
          </ScreenScrollView>
        </ContentGate>
      )}
    </Screen>
  );
}
