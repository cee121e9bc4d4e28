export * from './cityInfo';
export * from './editing.types';
export * from './offerState';
export {
  createHuntInputSchema,
  createOfferInputSchema,
  createTrailInputSchema,
  createVenueInputSchema,
} from './recordInput.schema';
export type * from './recordInput.schema';
export {
  countStopsWithMissingVenue,
  isVenueDetailMissing,
  VENUE_DETAILS,
  VENUE_PAGE_SIZE,
  venueQuerySchema,
} from './venueList';
export type * from './venueList';
