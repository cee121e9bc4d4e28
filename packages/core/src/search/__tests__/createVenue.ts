import type { Venue } from '../../content';

export function createVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: overrides.name ?? 'venue',
    name: 'Venue',
    category: 'shop',
    street: 'Main Street',
    district: 'Centro',
    postcode: '',
    lat: 0,
    lng: 0,
    openingHours: [],
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
