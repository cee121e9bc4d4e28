import * as z from 'zod';

/** The URL scheme that opens a city's app. The app's build and its server must use the same one. */
export const linkSchemeSchema = z
  .string()
  .regex(
    /^(?!https?$)[a-z][a-z0-9.-]*$/,
    'must be a custom URL scheme in lower case, such as rambla-aachen',
  )
  .default('rambla');
