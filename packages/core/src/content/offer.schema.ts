import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema } from './fields';

export const MAX_OFFER_TITLE_LENGTH = 80;

export const offerSchema = z
  .object({
    id: idSchema,
    venueId: idSchema,
    title: createRequiredTextSchema(MAX_OFFER_TITLE_LENGTH),
    terms: createRequiredTextSchema(4000),
    startsAt: instantSchema,
    endsAt: instantSchema,
    active: z.boolean(),
  })
  .refine(({ startsAt, endsAt }) => Date.parse(startsAt) < Date.parse(endsAt), {
    path: ['endsAt'],
    message: 'The offer must end after it starts.',
  });
export type Offer = z.infer<typeof offerSchema>;
