import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import type { Itinerary } from '@rambla/core';
import { itineraryFormSchema, type ItineraryFormValues } from '@/forms/itinerary/itinerary.types';

interface ItineraryFormState {
  form: UseFormReturn<ItineraryFormValues>;
  /** The stored version that the form's edits are based on. Undefined for a new itinerary. */
  openedVersion: Itinerary | undefined;
}

/** Follows changes to `storedItinerary`, such as a sync, only while the form has no edits. */
export function useItineraryForm(
  storedItinerary: Itinerary | undefined,
  firstVenueId: string | undefined,
): ItineraryFormState {
  const [openedVersion, setOpenedVersion] = useState(storedItinerary);
  const form = useForm({
    resolver: zodResolver(itineraryFormSchema),
    values: {
      name: openedVersion?.name ?? '',
      date: openedVersion?.date ?? null,
      venueIds: openedVersion?.venueIds ?? (firstVenueId ? [firstVenueId] : []),
    },
  });
  if (!form.formState.isDirty && storedItinerary && storedItinerary !== openedVersion) {
    setOpenedVersion(storedItinerary);
  }
  return { form, openedVersion };
}
