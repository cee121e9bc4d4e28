export * from './cityInfo';
export * from './editing.types';
export * from './offerState';
export * from './recordInput.schema';
export * from './venueList';
