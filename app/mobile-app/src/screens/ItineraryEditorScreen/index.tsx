import { useState, type ReactElement } from 'react';
import { ItineraryGate } from '@/components/itinerary/ItineraryGate';
import { EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useContent } from '@/hooks/useContent';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { ItineraryEditor } from './ItineraryEditor';

const strings = itineraryStrings.editor;

/**
 * Once `canOpen` has been true, stays true even if a sync deletes the itinerary, so that no edit
 * is lost. It turns false if the account that opened the editor signs out, so that none leaks.
 */
function useIsEditorOpen(canOpen: boolean): boolean {
  const userId = useAccount((state) => state.user?.uid);
  const [owner, setOwner] = useState<{ userId: string | undefined }>();
  const isOpenedByGuest = owner !== undefined && owner.userId === undefined;
  if ((canOpen && !owner) || (isOpenedByGuest && userId)) setOwner({ userId });
  return owner !== undefined && owner.userId === userId;
}

export function ItineraryEditorScreen({
  route,
  navigation,
}: Readonly<RootScreenProps<'ItineraryEditor'>>): ReactElement {
  const { itineraryId, venueId } = route.params ?? {};
  const storedItinerary = useAccount((state) =>
    state.itineraries.find(({ id }) => id === itineraryId),
  );
  const hasRecords = useAccount((state) => state.loadStatus === 'ready');
  const hasContent = useContent((state) => state.status === 'ready');
  const isEditable = itineraryId === undefined || storedItinerary !== undefined;

  if (useIsEditorOpen(hasRecords && hasContent && isEditable)) {
    return (
      <ItineraryEditor
        storedItinerary={storedItinerary}
        firstVenueId={venueId}
        onBack={navigation.goBack}
        onVenuePress={(stopVenueId) => navigation.navigate('Venue', { venueId: stopVenueId })}
        onViewMap={(name, venueIds) => navigation.navigate('ItineraryMap', { name, venueIds })}
      />
    );
  }

  return (
    <Screen title={strings.editTitle} onBack={navigation.goBack}>
      <ItineraryGate>
        <ScreenScrollView>
          <EmptyState
            illustration={illustrations.calendar}
            title={strings.missingTitle}
            message={strings.missingMessage}
            action={{ label: strings.goBack, onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      </ItineraryGate>
    </Screen>
  );
}
