import * as z from 'zod';
import type { ContentKind } from './contentKinds';
import { huntSchema } from './hunt.schema';
import { offerSchema } from './offer.schema';
import { trailSchema } from './trail.schema';
import { venueSchema } from './venue.schema';

/** An array that drops its invalid records, so that one of them doesn't discard the others. */
function createRecordListSchema<Item>(recordSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((records) =>
    records.flatMap((record) => {
      const result = recordSchema.safeParse(record);
      return result.success ? [result.data] : [];
    }),
  );
}

const idListSchema = z.array(z.string());

/** The response body of `GET /content`. */
export const contentUpdateSchema = z.object({
  cursor: z.string(),
  isFullSnapshot: z.boolean(),
  venues: createRecordListSchema(venueSchema),
  offers: createRecordListSchema(offerSchema),
  trails: createRecordListSchema(trailSchema),
  hunts: createRecordListSchema(huntSchema),
  deletedIds: z.object({
    venues: idListSchema,
    offers: idListSchema,
    trails: idListSchema,
    hunts: idListSchema,
  }),
});
export type ContentUpdate = z.infer<typeof contentUpdateSchema>;
export type Content = Pick<ContentUpdate, ContentKind>;
