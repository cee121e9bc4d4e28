export * from './itinerary.schema';
