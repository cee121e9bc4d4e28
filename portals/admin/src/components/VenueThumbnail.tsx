import { Avatar } from '@mui/material';
import type { Venue } from '@rambla/core';
import type { ReactElement } from 'react';

const ARTWORK_DIRECTORY = '../../../../app/mobile-app/assets/artwork/venues';
const artworkUrls = import.meta.glob<string>(
  '../../../../app/mobile-app/assets/artwork/venues/*.webp',
  { eager: true, import: 'default', query: '?no-inline' },
);

type VenueType = Pick<Venue, 'category' | 'subcategory'>;

export function getVenueArtworkUrl({ category, subcategory = '' }: VenueType): string | undefined {
  const fileName = subcategory.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return (
    artworkUrls[`${ARTWORK_DIRECTORY}/${fileName}.webp`] ??
    artworkUrls[`${ARTWORK_DIRECTORY}/${category}.webp`]
  );
}

interface VenueThumbnailProps {
  venue: VenueType & Pick<Venue, 'photoUrl'>;
  size?: number;
}

/** The venue's photo, or the artwork that the app shows without one. */
export function VenueThumbnail({ venue, size = 36 }: Readonly<VenueThumbnailProps>): ReactElement {
  return (
    <Avatar
      src={venue.photoUrl}
      alt=""
      variant="rounded"
      sx={{ width: size, height: size, borderRadius: '30%', bgcolor: 'background.soft' }}
    >
      <img src={getVenueArtworkUrl(venue)} alt="" width={size * 0.66} height={size * 0.66} />
    </Avatar>
  );
}
