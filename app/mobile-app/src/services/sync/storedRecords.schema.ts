// A module of its own, so that a launch without stored records doesn't evaluate zod.
import {
  emailSchema,
  favouriteChangeSchema,
  favouriteSchema,
  instantSchema,
  itineraryChangeSchema,
  progressSchema,
  syncedItinerarySchema,
} from '@rambla/core';
import * as z from 'zod';

export const favouriteListSchema = z.array(favouriteSchema);

export const itineraryListSchema = z.array(syncedItinerarySchema);

/**
 * A `sent` entry may have reached the server, so it is immutable and is repeated until the server
 * responds. A record has at most one `sent` entry, and at most one other entry, which follows it.
 */
const statusSchema = z.enum(['unsent', 'sent', 'rejected']);

export const queueEntrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('favourites'), status: statusSchema, change: favouriteChangeSchema }),
  z.object({ kind: z.literal('itineraries'), status: statusSchema, change: itineraryChangeSchema }),
  z.object({
    kind: z.literal('progress'),
    status: statusSchema,
    change: z.object({ changeId: z.uuid(), progress: progressSchema }),
  }),
]);

export const signInRequestSchema = z.object({
  email: emailSchema,
  purpose: z.enum(['signIn', 'createAccount', 'resetPassword']),
  requestedAt: instantSchema,
});
