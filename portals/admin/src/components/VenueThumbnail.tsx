import { Avatar } from '@mui/material';
import type { Venue } from '@rambla/core';
import type { ReactElement } from 'react';
import { toRem } from '../theme/units';
import { getVenueArtworkUrl } from '../theme/venueArtwork';

interface VenueThumbnailProps {
  venue: Pick<Venue, 'category' | 'subcategory' | 'photoUrl'>;
  size?: number;
}

/** The venue's photo, or the artwork that the app shows without one. */
export function VenueThumbnail({ venue, size = 36 }: Readonly<VenueThumbnailProps>): ReactElement {
  return (
    <Avatar
      src={venue.photoUrl}
      alt=""
      variant="rounded"
      sx={{
        width: toRem(size),
        height: toRem(size),
        borderRadius: '30%',
        bgcolor: 'background.soft',
      }}
    >
      <img src={getVenueArtworkUrl(venue)} alt="" width="66%" />
    </Avatar>
  );
}
