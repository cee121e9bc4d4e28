import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getRouteLines } from '@/components/route/getRouteLines';
import { RoutePanelLayout } from '@/components/route/RoutePanelLayout';
import { Button, FOOTER_MAX_FONT_SCALE, ListRow, Screen, SectionHeading } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useLocation } from '@/hooks/useLocation';
import { useToast } from '@/hooks/useToast';
import { commonStrings } from '@/i18n/common.strings';
import { directionsStrings } from '@/i18n/directions.strings';
import { openMapsApp } from '@/services/openMapsApp';
import { DestinationCard } from './DestinationCard';
import { DirectionsStatus } from './DirectionsStatus';
import { DESTINATION_ICON } from './getStepIcon';
import { getStepRows } from './getStepRows';
import { getMaxNextTurnCardHeight, NextTurnCard } from './NextTurnCard';
import type { Destination } from './useDestination';
import { useDirections } from './useDirections';

/** A position fix changes only the first row. */
const MemoizedListRow = memo(ListRow);

interface DirectionsViewProps {
  destination: Destination;
  onBack: () => void;
}

export function DirectionsView({
  destination,
  onBack,
}: Readonly<DirectionsViewProps>): ReactElement {
  const { name, position, venue } = destination;
  const { linking } = useServices();
  const { fontScale } = useWindowDimensions();
  const showToast = useToast();
  const location = useLocation({ accuracy: 'high' });
  const directions = useDirections(location, position);
  const walk = directions.status === 'walking' ? directions : undefined;
  const route = walk?.route;
  const lines = useMemo(() => (route ? getRouteLines(route) : []), [route]);
  const hasArrived = directions.status === 'arrived';

  function handleMapsAppPress(): void {
    openMapsApp(linking, position, name).catch(() =>
      showToast({ message: commonStrings.linkFailed }),
    );
  }

  return (
    <Screen
      isEdgeToEdge
      onBack={onBack}
      testID="directions-screen"
      footer={
        hasArrived ? (
          <Button label={commonStrings.done} style={styles.action} onPress={onBack} />
        ) : (
          <Button
            label={directionsStrings.openMapsApp}
            icon="open-in-new"
            variant={walk ? 'soft' : 'solid'}
            maxFontScale={FOOTER_MAX_FONT_SCALE}
            style={styles.action}
            onPress={handleMapsAppPress}
          />
        )
      }
    >
      <RoutePanelLayout
        map={{
          lines,
          pins: [
            {
              id: 'destination',
              position,
              icon: DESTINATION_ICON,
              variant: 'highlighted',
            },
          ],
          userPosition: location.fix,
        }}
        mapOverlayHeight={getMaxNextTurnCardHeight(fontScale)}
        mapOverlay={
          walk && (
            <NextTurnCard route={walk.route} progress={walk.progress} destinationName={name} />
          )
        }
        items={walk ? getStepRows(walk.route, walk.progress, name) : []}
        getKey={(row) => row.id}
        renderRow={(row) => <MemoizedListRow {...row} />}
      >
        <DirectionsStatus directions={directions} location={location} venue={venue} />
        <DestinationCard {...destination} />
        {walk && <SectionHeading title={directionsStrings.stepsHeading} />}
      </RoutePanelLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
