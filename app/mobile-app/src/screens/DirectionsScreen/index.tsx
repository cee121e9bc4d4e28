import type { ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import { directionsStrings } from '@/i18n/directions.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { DirectionsView } from './DirectionsView';
import { useDestination } from './useDestination';

export function DirectionsScreen({
  route,
  navigation,
}: Readonly<RootScreenProps<'Directions'>>): ReactElement {
  const destination = useDestination(route.params);
  if (destination) return <DirectionsView destination={destination} onBack={navigation.goBack} />;

  return (
    <Screen title={directionsStrings.title} onBack={navigation.goBack}>
      <ContentGate>
        <ScreenScrollView>
          <EmptyState
            illustration={illustrations.barrier}
            title={directionsStrings.missingTitle}
            message={directionsStrings.missingMessage}
            action={{ label: directionsStrings.goBack, onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      </ContentGate>
    </Screen>
  );
}
