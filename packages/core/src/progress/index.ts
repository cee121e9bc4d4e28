export * from './mergeProgress';
export * from './progress.schema';
