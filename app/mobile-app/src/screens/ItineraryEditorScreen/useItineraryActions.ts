import { useState } from 'react';
import type { Itinerary } from '@rambla/core';
import type { ItineraryFormValues } from '@/forms/itinerary/itinerary.types';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { commonStrings } from '@/i18n/common.strings';
import { itineraryStrings } from '@/i18n/itinerary.strings';

const strings = itineraryStrings.editor;

interface ItineraryActions {
  saveItinerary(values: ItineraryFormValues): Promise<void>;
  deleteItinerary(): Promise<void>;
}

/** Each action reports its outcome in a toast, and calls `onSuccess` unless the write failed. */
export function useItineraryActions(
  openedVersion: Itinerary | undefined,
  onSuccess: () => void,
): ItineraryActions {
  const { clock, createUuid } = useServices();
  const { account } = useStores();
  const showToast = useToast();
  // Created once, so that a repeated save cannot create a second itinerary.
  const [newId] = useState(() => createUuid());
  const id = openedVersion?.id ?? newId;

  function reportOutcome(successMessage: Promise<string>): Promise<void> {
    return successMessage.then(
      (message) => {
        showToast({ message });
        onSuccess();
      },
      () => showToast({ message: commonStrings.saveFailed }),
    );
  }

  async function writeItinerary({ name, date, venueIds }: ItineraryFormValues): Promise<string> {
    const updatedAt = clock.getNow().toISOString();
    const createdAt = openedVersion?.createdAt ?? updatedAt;
    const itinerary = { id, name, ...(date && { date }), venueIds, createdAt, updatedAt };
    const savedItinerary = await account.getState().saveItinerary(itinerary, openedVersion);
    return savedItinerary.id === id ? strings.saved : strings.savedAsCopy;
  }

  async function writeDeletion(): Promise<string> {
    await account.getState().deleteItinerary(id, openedVersion);
    const isKept = account.getState().itineraries.some((itinerary) => itinerary.id === id);
    return isKept ? strings.notDeleted : strings.deleted;
  }

  return {
    saveItinerary: (values) => reportOutcome(writeItinerary(values)),
    deleteItinerary: () => reportOutcome(writeDeletion()),
  };
}
