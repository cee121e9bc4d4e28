export * from './offerDates';
export * from './offerListings';
