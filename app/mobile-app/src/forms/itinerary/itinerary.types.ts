import type { Control } from 'react-hook-form';
import type * as z from 'zod';
import { calendarDateSchema, itinerarySchema } from '@rambla/core';

/** `date` is null rather than absent, because react-hook-form reads undefined as "the default". */
export const itineraryFormSchema = itinerarySchema
  .pick({ name: true, venueIds: true })
  .extend({ date: calendarDateSchema.nullable() });

export type ItineraryFormValues = z.infer<typeof itineraryFormSchema>;
export type ItineraryFormControl = Control<ItineraryFormValues>;
