import * as z from 'zod';
import { idSchema, instantSchema, trailSchema } from '../content';

const MAX_ID_COUNT = 500;
const idListSchema = z.array(idSchema).max(MAX_ID_COUNT);

const attemptSchema = z.object({
  /** Raised by "Start again". */
  attemptNumber: z.int32().min(1),
  startedAt: instantSchema,
  /** The time of the latest visit or correct answer in this attempt. */
  lastProgressAt: instantSchema.optional(),
  completedAt: instantSchema.optional(),
  /** The earliest completion of any earlier attempt, so that a restart keeps the stamp. */
  previouslyCompletedAt: instantSchema.optional(),
  /** Copied at the start, so that the stamp survives the deletion of its trail or hunt. */
  title: trailSchema.shape.title.optional(),
});
export type Attempt = z.infer<typeof attemptSchema>;

const trailProgressSchema = attemptSchema.extend({
  trailId: idSchema,
  /** Copied at the start, like `title`. */
  theme: trailSchema.shape.theme.optional(),
  /** Every stop marked in this attempt. The list only grows, so that it merges by union. */
  visitedStopIds: idListSchema,
  /** Undo and redo operations per stop. An odd `count` means that the mark is undone. */
  stopToggles: z
    .array(z.object({ stopId: idSchema, count: z.int32().min(1) }))
    .max(MAX_ID_COUNT)
    .optional(),
});
export type TrailProgress = z.infer<typeof trailProgressSchema>;

const huntProgressSchema = attemptSchema.extend({
  huntId: idSchema,
  solvedStepIds: idListSchema,
  hintedStepIds: idListSchema,
});
export type HuntProgress = z.infer<typeof huntProgressSchema>;

/**
 * A list that reports only its first invalid item. `z.array` collects the issues of every item,
 * and lists of lists in a 1 MB request can have enough of them to exhaust the server's heap.
 */
function createAttemptListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .max(MAX_ID_COUNT)
    .transform((inputs, context) => {
      const items: Item[] = [];
      for (const [index, input] of inputs.entries()) {
        const result = itemSchema.safeParse(input);
        if (!result.success) {
          const { message, path } = result.error.issues[0]!;
          context.addIssue({ code: 'custom', message, path: [index, ...path] });
          return z.NEVER;
        }
        items.push(result.data);
      }
      return items;
    });
}

/** The request and response body of `PUT /me/progress`. */
export const progressSchema = z.object({
  trailProgress: createAttemptListSchema(trailProgressSchema),
  huntProgress: createAttemptListSchema(huntProgressSchema),
});
export type Progress = z.infer<typeof progressSchema>;
