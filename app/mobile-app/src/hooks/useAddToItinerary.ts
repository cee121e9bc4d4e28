import { useState } from 'react';
import { getAddStopRefusal, type Itinerary } from '@rambla/core';
import { commonStrings } from '@/i18n/common.strings';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import { useAccount } from './useAccount';
import { useServices } from './useAppContext';
import { useToast } from './useToast';

interface AddToItinerary {
  errorMessage: string | undefined;
  addVenue(itinerary: Itinerary): Promise<void>;
}

export function useAddToItinerary(venueId: string, onAdded: () => void): AddToItinerary {
  const { clock, haptics } = useServices();
  const showToast = useToast();
  const saveItinerary = useAccount((state) => state.saveItinerary);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function addVenue(itinerary: Itinerary): Promise<void> {
    if (isSaving) return;
    const refusal = getAddStopRefusal(itinerary.venueIds, venueId);
    if (refusal) return setErrorMessage(itineraryStrings.refusals[refusal]);

    setIsSaving(true);
    try {
      const venueIds = [...itinerary.venueIds, venueId];
      const updatedAt = clock.getNow().toISOString();
      const { name } = await saveItinerary({ ...itinerary, venueIds, updatedAt }, itinerary);
      haptics.playFeedback('selection');
      showToast({ message: itineraryStrings.addSheet.getAdded(name) });
      onAdded();
    } catch {
      setErrorMessage(commonStrings.saveFailed);
    } finally {
      setIsSaving(false);
    }
  }

  return { errorMessage, addVenue };
}
