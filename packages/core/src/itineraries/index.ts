export * from './itinerary.schema';
export * from './itineraryStops';
