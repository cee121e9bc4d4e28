// Metro evaluates an `export *` module at once, and a named re-export on first use. Each feature
// therefore re-exports its zod modules by name, which keeps them out of the app's launch.
export * from './account';
export * from './admin';
export * from './city';
export * from './content';
export * from './geo';
export * from './itineraries';
export * from './location';
export * from './offers';
export * from './progress';
export * from './routing';
export * from './search';
export * from './status';
