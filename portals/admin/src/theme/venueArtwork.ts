import { isSubcategory, type Venue } from '@rambla/core';

/** The app's own files, so that editors see what phones show. Each is named after its type. */
const artworkUrls = import.meta.glob<string>('./*.webp', {
  base: '../../../../app/mobile-app/assets/artwork/venues',
  eager: true,
  import: 'default',
  query: '?no-inline',
});

export function getVenueArtworkUrl({
  category,
  subcategory,
}: Pick<Venue, 'category' | 'subcategory'>): string | undefined {
  const venueType = isSubcategory(subcategory) ? subcategory : category;
  const fileName = venueType.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return artworkUrls[`./${fileName}.webp`];
}
