import { Autocomplete, Stack, TextField, Typography, type TextFieldProps } from '@mui/material';
import type { Venue } from '@rambla/core';
import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { useVenuePage } from '../api/records';
import { formatVenueLocation } from '../pages/venues/venueLabels';
import { VenueThumbnail } from './VenueThumbnail';

const MAX_OPTION_COUNT = 20;

type VenuePickerProps = Pick<TextFieldProps, 'error' | 'helperText' | 'inputRef' | 'disabled'> & {
  label: string;
  value: Venue | null;
  onChange: (venue: Venue | null) => void;
};

export function VenuePicker(props: Readonly<VenuePickerProps>): ReactElement {
  const { value, onChange, disabled, ...textFieldProps } = props;
  const [search, setSearch] = useState<string>();
  const { data, error, isPending, isPlaceholderData } = useVenuePage({ search });
  const venues = data?.records.slice(0, MAX_OPTION_COUNT).map((record) => record.data) ?? [];

  /** Enter never submits the enclosing form, and never picks a match of the previous search. */
  function handleKeyDown(event: KeyboardEvent & { defaultMuiPrevented?: boolean }): void {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    event.defaultMuiPrevented = isPlaceholderData;
  }

  return (
    <Autocomplete
      fullWidth
      autoHighlight
      disabled={disabled}
      options={venues}
      value={value}
      inputValue={search ?? value?.name ?? ''}
      loading={isPending}
      noOptionsText={error?.message ?? 'No venues match'}
      filterOptions={(options) => options}
      // Autocomplete keeps its highlight at an index when as many options replace the previous ones.
      getOptionKey={(venue) => venues.indexOf(venue)}
      getOptionLabel={({ name }) => name}
      isOptionEqualToValue={(a, b) => a.id === b.id}
      onInputChange={(_, text, reason) => reason === 'input' && setSearch(text)}
      onKeyDown={handleKeyDown}
      onClose={() => setSearch(undefined)}
      onChange={(_, venue) => onChange(venue)}
      renderInput={(inputProps) => (
        <TextField {...inputProps} {...textFieldProps} placeholder="Search by name or street" />
      )}
      renderOption={({ key, ...optionProps }, venue) => (
        <li key={key} {...optionProps}>
          <VenueThumbnail venue={venue} />
          <Stack sx={{ minWidth: 0, ml: 1.5 }}>
            <Typography variant="subtitle1">{venue.name}</Typography>
            <Typography variant="body2" color="textSecondary">
              {formatVenueLocation(venue)}
            </Typography>
          </Stack>
        </li>
      )}
    />
  );
}
