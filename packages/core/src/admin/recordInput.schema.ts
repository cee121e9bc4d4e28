import * as z from 'zod';
import {
  createTextSchema,
  huntSchema,
  huntStepSchema,
  idSchema,
  MAX_CHOICE_COUNT,
  MAX_HUNT_STEP_COUNT,
  MAX_TRAIL_STOP_COUNT,
  MIN_CHOICE_COUNT,
  offerSchema,
  trailSchema,
  trailStopSchema,
  venueSchema,
  type HuntStep,
  type Offer,
  type TrailStop,
  type TrailTheme,
  type Venue,
} from '../content';
import { isWithinBounds, type Bounds } from '../geo';

export type VenueInput = Omit<Venue, 'id' | 'updatedAt'>;

export interface TrailInput {
  title: string;
  theme: TrailTheme;
  description: string;
  stops: Omit<TrailStop, 'order'>[];
}

export interface HuntInput {
  title: string;
  steps: (Omit<HuntStep, 'order' | 'correctIndex'> & { correctIndex?: number })[];
}

export interface InputOptions {
  bounds: Bounds;
  /** A draft needs only a title. */
  isDraft: boolean;
}

const OUTSIDE_CITY_MESSAGE = 'This point is outside the city.';
const CORRECT_ANSWER_MESSAGE = 'Choose the correct answer.';
const REPEATED_ANSWER_MESSAGE = 'Another answer is the same.';

function allowEmptyInDraft(schema: z.ZodString, isDraft: boolean): z.ZodString {
  return isDraft ? createTextSchema(schema.maxLength ?? Infinity) : schema;
}

function createItemListSchema<Item extends { id: string }>(
  itemSchema: z.ZodType<Item>,
  { noun, maxCount, isDraft }: { noun: string; maxCount: number; isDraft: boolean },
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .min(isDraft ? 0 : 1, `Add at least one ${noun} before you publish.`)
    .max(maxCount, `Use at most ${maxCount} ${noun}s.`)
    .refine(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      `Each ${noun} needs its own id.`,
    );
}

export function createVenueInputSchema({ bounds }: InputOptions): z.ZodType<VenueInput> {
  const coordinateSchema = z.number('Click the map to place the pin.');
  return venueSchema
    .omit({ id: true, updatedAt: true })
    .extend({ lat: coordinateSchema, lng: coordinateSchema })
    .refine((venue) => isWithinBounds(venue, bounds), {
      path: ['lat'],
      message: OUTSIDE_CITY_MESSAGE,
    })
    .refine((venue) => (venue.statusOverride ?? 'none') === 'none' || venue.statusOverrideDate, {
      path: ['statusOverride'],
      message: 'Choose the day to which this applies.',
    });
}

export function createOfferInputSchema(): z.ZodType<Offer> {
  const instantSchema = z.iso.datetime({ offset: true, error: 'Choose a date.' });
  return offerSchema.safeExtend({
    venueId: z.string().min(1, 'Choose a venue.').pipe(idSchema),
    startsAt: instantSchema,
    endsAt: instantSchema,
  });
}

export function createTrailInputSchema({ bounds, isDraft }: InputOptions): z.ZodType<TrailInput> {
  const stopSchema = trailStopSchema
    .omit({ order: true })
    .extend({ name: allowEmptyInDraft(trailStopSchema.shape.name, isDraft) })
    .refine((stop) => isWithinBounds(stop, bounds), {
      path: ['lat'],
      message: OUTSIDE_CITY_MESSAGE,
    });
  const listOptions = { noun: 'stop', maxCount: MAX_TRAIL_STOP_COUNT, isDraft };
  return trailSchema
    .pick({ title: true, theme: true, description: true })
    .extend({ stops: createItemListSchema(stopSchema, listOptions) });
}

export function createHuntInputSchema({ bounds, isDraft }: InputOptions): z.ZodType<HuntInput> {
  const { id, clue, hint, question, choices, targetLat, targetLng } = huntStepSchema.shape;
  const stepSchema = z
    .object({
      id,
      clue: allowEmptyInDraft(clue, isDraft),
      hint: allowEmptyInDraft(hint, isDraft),
      targetLat,
      targetLng,
      question: allowEmptyInDraft(question, isDraft),
      choices: z
        .array(allowEmptyInDraft(choices.element, isDraft))
        .min(MIN_CHOICE_COUNT)
        .max(MAX_CHOICE_COUNT)
        .superRefine((texts, context) => {
          const index = texts.findIndex(
            (text, textIndex) => text && texts.indexOf(text) < textIndex,
          );
          if (isDraft || index === -1) return;
          context.addIssue({ code: 'custom', path: [index], message: REPEATED_ANSWER_MESSAGE });
        }),
      correctIndex: z.int().min(0).optional(),
    })
    .refine(
      (step) =>
        step.correctIndex === undefined ? isDraft : step.correctIndex < step.choices.length,
      { path: ['correctIndex'], message: CORRECT_ANSWER_MESSAGE },
    )
    .refine((step) => isWithinBounds({ lat: step.targetLat, lng: step.targetLng }, bounds), {
      path: ['targetLat'],
      message: OUTSIDE_CITY_MESSAGE,
    });
  const listOptions = { noun: 'clue', maxCount: MAX_HUNT_STEP_COUNT, isDraft };
  return huntSchema.pick({ title: true }).extend({
    steps: createItemListSchema(stepSchema, listOptions),
  });
}
