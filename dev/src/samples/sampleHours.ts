import {
  isSubcategory,
  type OpeningPeriod,
  type Subcategory,
  type Venue,
  type VenueCategory,
} from '@rambla/core';
import { parseOpeningHours } from '@rambla/server/src/modules/content-import/hours/parseOpeningHours';
import { pickItem, pickNumber } from './pickItem';

const UNKNOWN_HOURS_PERCENTAGE = 12;

const RESTAURANT = [
  'Mo-Sa 12:00-16:00,20:00-00:00; Su 12:00-16:30',
  'Tu-Su 12:00-00:00',
  'Mo-Fr 11:30-16:00',
  'Mo-Th 12:00-23:30; Fr-Sa 12:00-01:00; Su 12:00-17:00',
];
const CAFE = ['Mo-Fr 08:00-20:00; Sa 09:00-20:00', 'Mo-Su 08:30-21:00', 'Tu-Su 09:00-19:30'];
const BAR = ['Tu-Th 18:00-01:00; Fr-Sa 18:00-03:00', 'Mo-Sa 10:00-02:00', 'We-Su 19:00-02:00'];
const TAKEAWAY = ['Mo-Su 11:00-00:00', 'Mo-Sa 11:00-23:00', 'Su-Th 12:00-23:00; Fr-Sa 12:00-01:00'];
const GROCERY = ['Mo-Su 08:00-22:00', 'Mo-Sa 08:00-21:00; Su 09:00-14:00', 'Mo-Sa 07:30-20:30'];
const FRESH_FOOD = ['Mo-Sa 07:00-20:00; Su 08:00-13:30', 'Mo-Sa 08:00-13:30,16:30-20:30'];
const SHOP = [
  'Mo-Fr 10:00-19:00; Sa 10:00-14:00',
  'Mo-Sa 10:00-20:00',
  'Mo-Fr 09:00-13:00,14:30-19:00; Sa 09:00-13:00',
  'Mo-Sa 09:30-19:30; Su 11:00-17:00',
];
const SERVICE = ['Mo-Fr 09:00-19:00; Sa 09:00-13:00', 'Mo-Fr 08:30-18:30', 'Tu-Sa 10:00-20:00'];
const OFFICE = ['Mo-Fr 09:00-17:00', 'Mo-Fr 09:30-16:00', 'Mo-Fr 08:00-18:00'];
const MUSEUM = ['Tu-Su 11:00-18:00', 'We-Su 12:00-18:00', 'Mo-Fr 10:00-18:00; Sa 11:00-17:00'];
const EVENING_SHOW = ['Tu-Su 16:00-23:00', 'We-Su 15:00-00:00'];
const ALWAYS_OPEN = ['24/7'];

const HOURS_BY_CATEGORY: Record<VenueCategory, string[]> = {
  food: RESTAURANT,
  shop: SHOP,
  service: SERVICE,
  attraction: MUSEUM,
  other: OFFICE,
};

const HOURS_BY_SUBCATEGORY: Partial<Record<Subcategory, string[]>> = {
  cafe: CAFE,
  bar: BAR,
  fastFood: TAKEAWAY,
  iceCream: TAKEAWAY,
  bakery: FRESH_FOOD,
  butcher: FRESH_FOOD,
  greengrocer: FRESH_FOOD,
  convenience: GROCERY,
  supermarket: GROCERY,
  mall: ['Mo-Su 10:00-22:00'],
  pharmacy: [...GROCERY, ...ALWAYS_OPEN],
  bank: ['Mo-Fr 13:00-18:00'],
  post: OFFICE,
  hotel: ALWAYS_OPEN,
  fuel: ALWAYS_OPEN,
  fitness: ['Mo-Fr 07:00-22:00; Sa 09:00-14:00'],
  theatre: EVENING_SHOW,
  cinema: EVENING_SHOW,
  nightlife: ['Th-Sa 23:00-05:00', ...BAR],
  monument: ALWAYS_OPEN,
  park: ALWAYS_OPEN,
  worship: ['Mo-Sa 09:00-12:00,16:00-19:30; Su 09:00-13:00'],
};

/** Returns invented hours that suit the kind of venue, or none for some venues. */
export function createSampleHours({ id, category, subcategory }: Venue): OpeningPeriod[] {
  if (pickNumber(`${id}:hasHours`, 100) < UNKNOWN_HOURS_PERCENTAGE) return [];
  const specificHours = isSubcategory(subcategory) ? HOURS_BY_SUBCATEGORY[subcategory] : undefined;
  return parseOpeningHours(pickItem(`${id}:hours`, specificHours ?? HOURS_BY_CATEGORY[category]));
}
