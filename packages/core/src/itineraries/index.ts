export * from './itinerary.schema';
export * from './itineraryStops';
export * from './itineraryPlan';
export * from './sortItinerariesByDate';
