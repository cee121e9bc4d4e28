export {
  itinerarySchema,
  MAX_ITINERARY_NAME_LENGTH,
  MAX_ITINERARY_VENUE_COUNT,
} from './itinerary.schema';
export type * from './itinerary.schema';
export * from './itineraryStops';
export * from './itineraryPlan';
export * from './sortItinerariesByDate';
