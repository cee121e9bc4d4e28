export * from './attempt';
export * from './huntProgress';
export * from './mergeProgress';
export { huntProgressSchema, progressSchema, trailProgressSchema } from './progress.schema';
export type * from './progress.schema';
export * from './stamps';
export * from './trailProgress';
