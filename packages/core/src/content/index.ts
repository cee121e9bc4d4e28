export * from './contentUpdate.schema';
export * from './fields';
export * from './hunt.schema';
export * from './offer.schema';
export * from './subcategories';
export * from './trail.schema';
export * from './venue.schema';
