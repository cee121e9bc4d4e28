import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useVenueRecord } from '../../api/records';
import { VenuePicker } from '../../components/VenuePicker';
import { formatVenueLocation } from '../venues/venueLabels';
import type { OfferValues } from './offerEditor';

export function OfferVenueField(): ReactElement {
  const { field, fieldState } = useController<OfferValues, 'venueId'>({ name: 'venueId' });
  const { data: record } = useVenueRecord(field.value);
  const errorMessage = record?.isDeleted
    ? 'This venue is no longer listed, so the app hides the offer.'
    : fieldState.error?.message;

  return (
    <VenuePicker
      label="Venue"
      value={record?.data ?? null}
      onChange={(venue) => field.onChange(venue?.id ?? '')}
      inputRef={field.ref}
      error={Boolean(errorMessage)}
      helperText={errorMessage ?? (record && formatVenueLocation(record.data))}
    />
  );
}
