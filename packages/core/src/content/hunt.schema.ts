import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo';
import { createRequiredTextSchema, idSchema } from './fields';

export const MAX_HUNT_STEP_COUNT = 50;
export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 4;

export const huntStepSchema = z
  .object({
    /** Stable across edits: progress refers to it. */
    id: idSchema,
    order: z.int().min(1),
    clue: createRequiredTextSchema(1000),
    hint: createRequiredTextSchema(1000),
    targetLat: latitudeSchema,
    targetLng: longitudeSchema,
    question: createRequiredTextSchema(500),
    choices: z.array(createRequiredTextSchema(200)).min(MIN_CHOICE_COUNT).max(MAX_CHOICE_COUNT),
    correctIndex: z.int().min(0),
  })
  .refine(({ choices, correctIndex }) => correctIndex < choices.length, {
    path: ['correctIndex'],
    message: 'Choose the correct answer.',
  });
export type HuntStep = z.infer<typeof huntStepSchema>;

export const huntSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema(80),
  steps: z.array(huntStepSchema).min(1).max(MAX_HUNT_STEP_COUNT),
});
export type Hunt = z.infer<typeof huntSchema>;
