import * as z from 'zod';
import { boundsSchema, coordinatesSchema } from '../geo';

export const citySchema = z.object({
  name: z.string().min(1),
  timeZone: z.string().min(1),
  center: coordinatesSchema,
  bounds: boundsSchema,
});
export type City = z.infer<typeof citySchema>;
