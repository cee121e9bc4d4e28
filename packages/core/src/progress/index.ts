export * from './attempt';
export * from './huntProgress';
export * from './mergeProgress';
export { progressSchema } from './progress.schema';
export type * from './progress.schema';
export * from './stamps';
export * from './trailProgress';
