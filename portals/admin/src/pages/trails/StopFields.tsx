import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useVenueRecord } from '../../api/records';
import { FormTextField } from '../../components/FormTextField';
import { VenueThumbnail } from '../../components/VenueThumbnail';
import type { TrailValues } from './trailEditor';

export function StopFields({ index }: Readonly<{ index: number }>): ReactElement {
  const { control } = useFormContext<TrailValues>();
  const { field: venueField } = useController({ control, name: `stops.${index}.venueId` });
  const venue = useVenueRecord(venueField.value).data?.data;

  return (
    <>
      <FormTextField control={control} name={`stops.${index}.name`} label="Name" />
      <FormTextField
        control={control}
        name={`stops.${index}.text`}
        label="Story"
        placeholder="What to look at, and why it matters"
        multiline
        minRows={3}
      />
      {venueField.value && (
        <Stack direction="row" sx={{ alignItems: 'center', gap: 1 }}>
          {venue && <VenueThumbnail venue={venue} size={28} />}
          <Typography variant="body2" color="textSecondary" sx={{ flex: 1 }}>
            Linked to {venue?.name ?? 'a venue'}
          </Typography>
          <Button size="small" onClick={() => venueField.onChange('')}>
            Unlink
          </Button>
        </Stack>
      )}
    </>
  );
}
