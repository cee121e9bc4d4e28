export * from './contentKinds';
export { contentUpdateSchema } from './contentUpdate.schema';
export type * from './contentUpdate.schema';
export * from './describeFieldChange';
export {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from './fields';
export * from './formatOpeningHours';
export * from './history.types';
export {
  huntSchema,
  huntStepSchema,
  MAX_CHOICE_COUNT,
  MAX_HUNT_STEP_COUNT,
  MIN_CHOICE_COUNT,
} from './hunt.schema';
export type * from './hunt.schema';
export * from './import.types';
export { MAX_OFFER_TITLE_LENGTH, offerSchema } from './offer.schema';
export type * from './offer.schema';
export * from './overview.types';
export * from './recordLabels';
export * from './subcategories';
export { MAX_TRAIL_STOP_COUNT, TRAIL_THEMES, trailSchema, trailStopSchema } from './trail.schema';
export type * from './trail.schema';
export { VENUE_CATEGORIES, venueSchema } from './venue.schema';
export type * from './venue.schema';
