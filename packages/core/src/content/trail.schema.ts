import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo';
import { createRequiredTextSchema, createTextSchema, idSchema } from './fields';

export const TRAIL_THEMES = ['art', 'architecture', 'entertainment'] as const;
export type TrailTheme = (typeof TRAIL_THEMES)[number];

export const MAX_TRAIL_STOP_COUNT = 50;

export const trailStopSchema = z.object({
  /** Stable across edits: progress refers to it. */
  id: idSchema,
  order: z.int().min(1),
  venueId: idSchema.optional(),
  name: createRequiredTextSchema(200),
  lat: latitudeSchema,
  lng: longitudeSchema,
  text: createTextSchema(4000),
});
export type TrailStop = z.infer<typeof trailStopSchema>;

export const trailSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema(80),
  theme: z.enum(TRAIL_THEMES),
  description: createTextSchema(4000),
  lengthMeters: z.int().min(0),
  stops: z.array(trailStopSchema).min(1).max(MAX_TRAIL_STOP_COUNT),
});
export type Trail = z.infer<typeof trailSchema>;
