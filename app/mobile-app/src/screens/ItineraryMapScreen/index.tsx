import { useMemo, useState, type ReactElement } from 'react';
import type { PlannedStop } from '@rambla/core';
import { ContentGate } from '@/components/content/ContentGate';
import type { RoutePinProps } from '@/components/map/RoutePin';
import { RoutePanelLayout } from '@/components/route/RoutePanelLayout';
import { EmptyState, IconButton, Screen, ScreenScrollView, SectionHeading } from '@/components/ui';
import { useItineraryPlan } from '@/hooks/useItineraryPlan';
import { useLocation } from '@/hooks/useLocation';
import { formatStopsSummary } from '@/i18n/formatItinerary';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { getItineraryLines } from './getItineraryLines';
import { StopRow } from './StopRow';

const strings = itineraryStrings.map;

export function ItineraryMapScreen({
  route,
  navigation,
}: Readonly<RootScreenProps<'ItineraryMap'>>): ReactElement {
  const { name = '', venueIds = [] } = route.params ?? {};
  const title = name.trim() || strings.untitled;
  const { stops, walk } = useItineraryPlan(venueIds);
  const { fix } = useLocation();
  const [selectedStopNumber, setSelectedStopNumber] = useState<number>();
  const selectedStop = stops.find(({ stopNumber }) => stopNumber === selectedStopNumber);
  const lines = useMemo(() => getItineraryLines(stops, selectedStop), [stops, selectedStop]);

  function createPin({ venue, stopNumber }: PlannedStop): RoutePinProps {
    return {
      id: venue.id,
      position: venue,
      label: String(stopNumber),
      variant: stopNumber === selectedStopNumber ? 'highlighted' : 'default',
      onPress: () => setSelectedStopNumber(stopNumber),
    };
  }

  if (stops.length === 0) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <ContentGate>
          <ScreenScrollView>
            <EmptyState
              illustration={illustrations.map}
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              action={{ label: itineraryStrings.editor.goBack, onPress: navigation.goBack }}
            />
          </ScreenScrollView>
        </ContentGate>
      </Screen>
    );
  }

  return (
    <Screen
      isEdgeToEdge
      onBack={navigation.goBack}
      testID="itinerary-map-screen"
      headerActions={
        selectedStop && (
          <IconButton
            isFloating
            icon="zoom-out-map"
            accessibilityLabel={strings.showAll}
            onPress={() => setSelectedStopNumber(undefined)}
          />
        )
      }
    >
      <RoutePanelLayout
        map={{
          lines,
          pins: stops.map(createPin),
          userPosition: fix,
          fitTo: selectedStop && (selectedStop.incomingLeg?.points ?? [selectedStop.venue]),
        }}
        items={stops}
        getKey={(stop) => stop.venue.id}
        renderRow={(stop) => (
          <StopRow
            stop={stop}
            isSelected={stop === selectedStop}
            onPress={() => setSelectedStopNumber(stop.stopNumber)}
            onDirectionsPress={() => navigation.navigate('Directions', { venueId: stop.venue.id })}
          />
        )}
      >
        <SectionHeading
          title={title}
          subtitle={formatStopsSummary(formatVenueCount(stops.length), walk)}
        />
      </RoutePanelLayout>
    </Screen>
  );
}
