import * as z from 'zod';
import { calendarDateSchema, createTextSchema, idSchema, instantSchema } from '../content';

export const MAX_ITINERARY_NAME_LENGTH = 60;
export const MAX_ITINERARY_VENUE_COUNT = 30;

export const itinerarySchema = z.object({
  id: z.uuid(),
  name: createTextSchema(MAX_ITINERARY_NAME_LENGTH).min(1, 'Give your itinerary a name.'),
  date: calendarDateSchema.optional(),
  venueIds: z
    .array(idSchema)
    .max(MAX_ITINERARY_VENUE_COUNT, `An itinerary holds up to ${MAX_ITINERARY_VENUE_COUNT} places.`)
    .refine((ids) => new Set(ids).size === ids.length, 'A place can only appear once.'),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Itinerary = z.infer<typeof itinerarySchema>;
