export * from './cityInfo';
