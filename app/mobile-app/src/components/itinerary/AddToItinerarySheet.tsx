import type { ReactElement } from 'react';
import { sortItinerariesByDate } from '@rambla/core';
import { FormError } from '@/components/account/FormError';
import { Button, EmptyState, Icon, ListRow, Sheet } from '@/components/ui';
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
  const today = useCityTimeSelector((cityTime) => cityTime.date);
  const { errorMessage, addVenue } = useAddToItinerary(venueId, onClose);

  return (
    <Sheet
      isOpen
      isBodyInset={itineraries.length === 0}
      title={strings.title}
      onClose={onClose}
      testID="add-to-itinerary-sheet"
      footer={
        <>
          <FormError message={errorMessage} />
          <Button label={itineraryStrings.create} icon="add" onPress={onCreateItinerary} />
        </>
      }
    >
      <ItineraryGate>
        {itineraries.length === 0 && (
          <EmptyState
            illustration={illustrations.calendar}
            title={itineraryStrings.list.emptyTitle}
            message={strings.empty}
          />
        )}
        {sortItinerariesByDate(itineraries, today).map((itinerary) => {
          const { id, name, date, venueIds } = itinerary;
          const isAdded = venueIds.includes(venueId);
          const details = [date && formatShortDate(date, today), formatVenueCount(venueIds.length)];
          return (
            <ListRow
              key={id}
              icon="route"
              title={name}
              subtitle={
                isAdded
                  ? strings.alreadyAdded
                  : preventBreaksInDetails(details.filter(Boolean).join(' · '))
              }
              trailing={
                <Icon
                  name={isAdded ? 'check-circle' : 'add-circle-outline'}
                  size={24}
                  color="accent"
                />
              }
              onPress={() => addVenue(itinerary)}
            />
          );
        })}
      </ItineraryGate>
    </Sheet>
  );
}

/** Mounts its content only while open, so that each opening starts without an error. */
export function AddToItinerarySheet({
  isOpen,
  ...props
}: Readonly<OpenSheetProps & { isOpen: boolean }>): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}
