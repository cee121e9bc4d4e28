import { Autocomplete, TextField } from '@mui/material';
import { normalizeSearchText } from '@rambla/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useVenuePage } from '../../../api/records';
import type { VenueValues } from './venueEditor';

interface SuggestionFieldProps {
  name: 'street' | 'district';
  label: string;
  suggestions: readonly string[];
}

/** Suggests the names in use, because the app groups venues by street and by district. */
function SuggestionField(props: Readonly<SuggestionFieldProps>): ReactElement {
  const { name, label, suggestions } = props;
  const { field, fieldState } = useController<VenueValues, typeof name>({ name });
  return (
    <Autocomplete
      freeSolo
      openOnFocus
      disableClearable
      options={suggestions}
      value={field.value}
      onInputChange={(_, text) => field.onChange(text)}
      renderInput={(inputProps) => (
        <TextField
          {...inputProps}
          label={label}
          inputRef={field.ref}
          error={fieldState.invalid}
          helperText={fieldState.error?.message}
        />
      )}
    />
  );
}

export function StreetField(): ReactElement {
  const search = useWatch<VenueValues, 'street'>({ name: 'street' });
  const records = useVenuePage({ search }).data?.records ?? [];
  const streets = [...new Set(records.map(({ data }) => data.street))].sort();
  const suggestions = streets.filter((street) =>
    normalizeSearchText(street).includes(normalizeSearchText(search)),
  );
  return <SuggestionField name="street" label="Street" suggestions={search ? suggestions : []} />;
}

export function DistrictField(): ReactElement {
  const districts = useVenuePage({}).data?.districts ?? [];
  return <SuggestionField name="district" label="District" suggestions={districts} />;
}
