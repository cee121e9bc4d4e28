import { Autocomplete, TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useVenuePage } from '../../../api/records';
import type { VenueValues } from './venueEditor';

/** Suggests the districts in use, because each spelling becomes a filter chip in the app. */
export function DistrictField(): ReactElement {
  const { field, fieldState } = useController<VenueValues, 'district'>({ name: 'district' });
  const districts = useVenuePage({}).data?.districts ?? [];
  return (
    <Autocomplete
      freeSolo
      openOnFocus
      disableClearable
      options={districts}
      value={field.value}
      onInputChange={(_, district) => field.onChange(district)}
      renderInput={(inputProps) => (
        <TextField
          {...inputProps}
          label="District"
          inputRef={field.ref}
          error={fieldState.invalid}
          helperText={fieldState.error?.message}
        />
      )}
    />
  );
}
