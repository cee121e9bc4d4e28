export * from './attempt';
export * from './huntProgress';
export * from './mergeProgress';
export * from './progress.schema';
export * from './stamps';
export * from './trailProgress';
