export { citySchema } from './city.schema';
export type * from './city.schema';
export { linkSchemeSchema } from './linkScheme.schema';
