export * from './auth.schema';
export * from './sync.schema';
