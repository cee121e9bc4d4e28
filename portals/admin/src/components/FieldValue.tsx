import PhotoIcon from '@mui/icons-material/ImageOutlined';
import { Avatar } from '@mui/material';
import type { ReactNode } from 'react';
import { useCity } from '../api/city';
import { useVenueRecord } from '../api/records';
import { formatCityDateTime, toCityDateTime, type Boundary } from '../pages/offers/offerDates';
import { toRem } from '../theme/units';

type ValueProps = Readonly<{ text: string }>;

const photoStyle = {
  width: toRem(72),
  height: toRem(48),
  color: 'text.secondary',
  bgcolor: 'background.soft',
};

function OfferDateValue({ text, boundary }: ValueProps & { boundary: Boundary }): ReactNode {
  return formatCityDateTime(toCityDateTime(text, boundary, useCity().timeZone));
}

function VenueValue({ text }: ValueProps): ReactNode {
  return useVenueRecord(text).data?.data.name ?? text;
}

function PhotoValue({ text }: ValueProps): ReactNode {
  return (
    <Avatar component="span" variant="rounded" src={text} alt="Photo" title={text} sx={photoStyle}>
      <PhotoIcon titleAccess={text} />
    </Avatar>
  );
}

/** Shows the stored `text` of `field` as an editor knows it: a venue's id as its name, say. */
export function FieldValue({ field, text }: Readonly<{ field: string; text: string }>): ReactNode {
  if (field === 'startsAt') return <OfferDateValue text={text} boundary="start" />;
  if (field === 'endsAt') return <OfferDateValue text={text} boundary="end" />;
  if (field === 'venueId') return <VenueValue text={text} />;
  return field === 'photoUrl' ? <PhotoValue text={text} /> : text;
}
