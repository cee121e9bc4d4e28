export * from './facets';
export * from './filterVenues';
export * from './normalizeSearchText';
export * from './searchIndex';
export * from './searchVenues';
export * from './spelling';
export * from './streetIndex';
