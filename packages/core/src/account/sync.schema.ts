import * as z from 'zod';
import { idSchema, instantSchema } from '../content';
import { itinerarySchema } from '../itineraries';
import { progressSchema } from '../progress';
import { userProfileSchema } from './auth.schema';

export const MAX_CHANGES_PER_REQUEST = 200;

export const favouriteSchema = z.object({ venueId: idSchema, createdAt: instantSchema });
export type Favourite = z.infer<typeof favouriteSchema>;

export const favouriteChangeSchema = favouriteSchema.extend({
  changeId: z.uuid(),
  isDeleted: z.boolean(),
});
export type FavouriteChange = z.infer<typeof favouriteChangeSchema>;

export const syncedItinerarySchema = itinerarySchema.extend({ revision: z.int32().min(1) });
export type SyncedItinerary = z.infer<typeof syncedItinerarySchema>;

export const itineraryChangeSchema = z.object({
  changeId: z.uuid(),
  /** The server revision that the change was made on; 0 for a new itinerary. */
  baseRevision: z.int32().min(0),
  isDeleted: z.boolean(),
  itinerary: itinerarySchema,
});
export type ItineraryChange = z.infer<typeof itineraryChangeSchema>;

export const favouritesRequestSchema = z.object({
  changes: z.array(favouriteChangeSchema).max(MAX_CHANGES_PER_REQUEST),
});
export const favouritesResponseSchema = z.object({ favourites: z.array(favouriteSchema) });

export const itinerariesRequestSchema = z.object({
  changes: z.array(itineraryChangeSchema).max(MAX_CHANGES_PER_REQUEST),
});
export const itinerariesResponseSchema = z.object({ itineraries: z.array(syncedItinerarySchema) });

/** The response body of `GET /me`. */
export const accountDataSchema = z.object({
  user: userProfileSchema,
  ...favouritesResponseSchema.shape,
  ...itinerariesResponseSchema.shape,
  ...progressSchema.shape,
});
export type AccountData = z.infer<typeof accountDataSchema>;
