import type { Venue } from './venue.schema';

export function formatStreetAddress({
  street,
  buildingNumber,
}: Pick<Venue, 'street' | 'buildingNumber'>): string {
  return buildingNumber ? `${street} ${buildingNumber}` : street;
}

/** Returns a venue's `name` or another record's `title`, which is empty in some drafts. */
export function getRecordTitle(data: { name: string } | { title: string }): string {
  return ('name' in data ? data.name : data.title) || 'Untitled';
}
