export * from './applyFavouriteChanges';
export * from './applyItineraryChanges';
export * from './auth.schema';
export * from './editor.schema';
export * from './sync.schema';
