import SearchIcon from '@mui/icons-material/SearchRounded';
import { OutlinedInput } from '@mui/material';
import { radii } from '@rambla/tokens';
import { useState, type ReactElement } from 'react';
import { toRem } from '../theme/units';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Readonly<SearchFieldProps>): ReactElement {
  // `value` may come from the URL, which updates asynchronously and would drop keystrokes.
  const [typedValue, setTypedValue] = useState<string>();
  return (
    <OutlinedInput
      type="search"
      size="small"
      placeholder={label}
      value={typedValue ?? value}
      onChange={({ target }) => {
        setTypedValue(target.value);
        onChange(target.value);
      }}
      onBlur={() => setTypedValue(undefined)}
      startAdornment={<SearchIcon fontSize="small" color="action" sx={{ mr: 1 }} />}
      inputProps={{ 'aria-label': label, maxLength: 200 }}
      sx={{
        flex: `1 1 ${toRem(260)}`,
        maxWidth: { sm: toRem(360) },
        borderRadius: `${radii.pill}px`,
      }}
    />
  );
}
