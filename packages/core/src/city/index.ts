export * from './city.schema';
