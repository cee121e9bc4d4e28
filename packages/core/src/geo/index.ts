export * from './coordinates';
export * from './distance';
export * from './mercator';
