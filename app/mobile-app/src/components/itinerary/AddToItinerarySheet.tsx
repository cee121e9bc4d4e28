import type { ReactElement } from 'react';
import { sortItinerariesByDate, type Itinerary } from '@rambla/core';
import { FormError } from '@/components/account/FormError';
import { Button, EmptyState, Icon, ListRow, ListSheet } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAddToItinerary } from '@/hooks/useAddToItinerary';
import { useCityTimeSelector } from '@/hooks/useCityTime';
import { formatShortDate, itineraryStrings } from '@/i18n/itinerary.strings';
import { preventBreaksInDetails } from '@/i18n/lineBreaks';
import { formatVenueCount } from '@/i18n/venue.strings';
import { illustrations } from '@/theme/illustrations';
import { ItineraryGate } from './ItineraryGate';

const strings = itineraryStrings.addSheet;

interface OpenSheetProps {
  venueId: string;
  onClose: () => void;
  onCreateItinerary: () => void;
}

function OpenSheet({
  venueId,
  onClose,
  onCreateItinerary,
}: Readonly<OpenSheetProps>): ReactElement {
  const itineraries = useAccount((state) => state.itineraries);
  const hasLoadFailed = useAccount((state) => state.loadStatus === 'failed');
  const today = useCityTimeSelector((cityTime) => cityTime.date);
  const { errorMessage, addVenue } = useAddToItinerary(venueId, onClose);

  function renderRow(itinerary: Itinerary): ReactElement {
    const { name, date, venueIds } = itinerary;
    const isAdded = venueIds.includes(venueId);
    const details = [date && formatShortDate(date, today), formatVenueCount(venueIds.length)];
    return (
      <ListRow
        icon="route"
        title={name}
        subtitle={
          isAdded
            ? strings.alreadyAdded
            : preventBreaksInDetails(details.filter(Boolean).join(' · '))
        }
        trailing={
          <Icon name={isAdded ? 'check-circle' : 'add-circle-outline'} size={24} color="accent" />
        }
        onPress={() => addVenue(itinerary)}
      />
    );
  }

  return (
    <ListSheet
      title={strings.title}
      items={sortItinerariesByDate(itineraries, today)}
      getKey={(itinerary) => itinerary.id}
      renderRow={renderRow}
      emptyContent={
        <ItineraryGate>
          <EmptyState
            illustration={illustrations.calendar}
            title={itineraryStrings.list.emptyTitle}
            message={strings.empty}
          />
        </ItineraryGate>
      }
      footer={
        !hasLoadFailed && (
          <>
            <FormError message={errorMessage} />
            <Button label={itineraryStrings.create} icon="add" onPress={onCreateItinerary} />
          </>
        )
      }
      onClose={onClose}
      testID="add-to-itinerary-sheet"
    />
  );
}

/** Mounts its content only while open, so that each opening starts without an error. */
export function AddToItinerarySheet({
  isOpen,
  ...props
}: Readonly<OpenSheetProps & { isOpen: boolean }>): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}
