import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  webUrlSchema,
} from './fields';

export const VENUE_CATEGORIES = ['shop', 'service', 'attraction', 'food', 'other'] as const;
export type VenueCategory = (typeof VENUE_CATEGORIES)[number];

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:mm.');

/** The interval [opens, closes). Day 0 is Sunday; `closes <= opens` ends on the next day. */
const openingPeriodSchema = z.object({
  day: z.int().min(0).max(6),
  opens: timeOfDaySchema,
  closes: timeOfDaySchema,
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

/** Stored without the leading `///`. */
const threeWordAddressSchema = createTextSchema(100).regex(
  /^[\p{L}\p{M}]+\.[\p{L}\p{M}]+\.[\p{L}\p{M}]+$/u,
  'Enter three words separated by full stops.',
);

export const venueSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(200),
  category: z.enum(VENUE_CATEGORIES),
  /** A key of `SUBCATEGORIES`. Any string parses, so that a newer server can add keys. */
  subcategory: createRequiredTextSchema(50).optional(),
  street: createRequiredTextSchema(200),
  buildingNumber: createRequiredTextSchema(40).optional(),
  district: createRequiredTextSchema(100),
  postcode: createTextSchema(20),
  lat: latitudeSchema,
  lng: longitudeSchema,
  threeWordAddress: threeWordAddressSchema.optional(),
  phone: createRequiredTextSchema(60).optional(),
  websiteUrl: webUrlSchema.optional(),
  photoUrl: webUrlSchema.optional(),
  openingHours: z.array(openingPeriodSchema).max(70),
  statusOverride: z.enum(['none', 'closedToday', 'openToday']).optional(),
  /** The city date on which `statusOverride` applies. Without it, the override always applies. */
  statusOverrideDate: calendarDateSchema.optional(),
  updatedAt: instantSchema,
});
export type Venue = z.infer<typeof venueSchema>;
