export * from './bounds';
export { boundsSchema, coordinatesSchema, latitudeSchema, longitudeSchema } from './coordinates';
export type * from './coordinates';
export * from './distance';
export * from './mercator';
