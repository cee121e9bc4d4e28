import type { Venue, VenueCategory } from './venue.schema';

export const CATEGORY_LABELS: Record<VenueCategory, string> = {
  shop: 'Shop',
  service: 'Service',
  attraction: 'Attraction',
  food: 'Food and drink',
  other: 'Other',
};

export const SUBCATEGORIES = {
  restaurant: { label: 'Restaurant', category: 'food' },
  cafe: { label: 'Café', category: 'food' },
  bar: { label: 'Bar', category: 'food' },
  fastFood: { label: 'Fast food', category: 'food' },
  iceCream: { label: 'Ice cream', category: 'food' },
  bakery: { label: 'Bakery', category: 'food' },
  convenience: { label: 'Corner shop', category: 'shop' },
  supermarket: { label: 'Supermarket', category: 'shop' },
  butcher: { label: 'Butcher', category: 'shop' },
  greengrocer: { label: 'Greengrocer', category: 'shop' },
  delicatessen: { label: 'Delicatessen', category: 'shop' },
  wine: { label: 'Wine and spirits', category: 'shop' },
  clothes: { label: 'Clothes', category: 'shop' },
  shoes: { label: 'Shoes', category: 'shop' },
  jewellery: { label: 'Jewellery', category: 'shop' },
  books: { label: 'Books', category: 'shop' },
  stationery: { label: 'Stationery', category: 'shop' },
  gifts: { label: 'Gifts', category: 'shop' },
  toys: { label: 'Toys', category: 'shop' },
  florist: { label: 'Florist', category: 'shop' },
  electronics: { label: 'Electronics', category: 'shop' },
  furniture: { label: 'Home and furniture', category: 'shop' },
  hardware: { label: 'Hardware', category: 'shop' },
  sportsShop: { label: 'Sports shop', category: 'shop' },
  bicycles: { label: 'Bicycles', category: 'shop' },
  music: { label: 'Music', category: 'shop' },
  mall: { label: 'Market or mall', category: 'shop' },
  pharmacy: { label: 'Pharmacy', category: 'service' },
  health: { label: 'Health', category: 'service' },
  dentist: { label: 'Dentist', category: 'service' },
  optician: { label: 'Optician', category: 'service' },
  pets: { label: 'Pets and vets', category: 'service' },
  hairdresser: { label: 'Hairdresser', category: 'service' },
  beauty: { label: 'Beauty', category: 'service' },
  laundry: { label: 'Laundry', category: 'service' },
  bank: { label: 'Bank', category: 'service' },
  exchange: { label: 'Exchange and payments', category: 'service' },
  post: { label: 'Post', category: 'service' },
  travel: { label: 'Travel', category: 'service' },
  hotel: { label: 'Hotel', category: 'service' },
  motoring: { label: 'Motoring', category: 'service' },
  fuel: { label: 'Fuel', category: 'service' },
  fitness: { label: 'Sport and fitness', category: 'service' },
  repairs: { label: 'Repairs and trades', category: 'service' },
  museum: { label: 'Museum', category: 'attraction' },
  gallery: { label: 'Gallery', category: 'attraction' },
  theatre: { label: 'Theatre', category: 'attraction' },
  cinema: { label: 'Cinema', category: 'attraction' },
  nightlife: { label: 'Nightlife', category: 'attraction' },
  landmark: { label: 'Landmark', category: 'attraction' },
  monument: { label: 'Monument', category: 'attraction' },
  park: { label: 'Park', category: 'attraction' },
  worship: { label: 'Place of worship', category: 'attraction' },
  stadium: { label: 'Stadium', category: 'attraction' },
  library: { label: 'Library', category: 'other' },
  education: { label: 'Education', category: 'other' },
  publicService: { label: 'Public service', category: 'other' },
  community: { label: 'Community', category: 'other' },
  office: { label: 'Office', category: 'other' },
} as const satisfies Record<string, { label: string; category: VenueCategory }>;

export type Subcategory = keyof typeof SUBCATEGORIES;

export function isSubcategory(value: string | undefined): value is Subcategory {
  return value !== undefined && Object.hasOwn(SUBCATEGORIES, value);
}

/** Returns the label of the subcategory, or of the category if the subcategory is unknown. */
export function getVenueTypeLabel(venue: Pick<Venue, 'category' | 'subcategory'>): string {
  return isSubcategory(venue.subcategory)
    ? SUBCATEGORIES[venue.subcategory].label
    : CATEGORY_LABELS[venue.category];
}
