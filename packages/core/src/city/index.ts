export { citySchema } from './city.schema';
export type * from './city.schema';
