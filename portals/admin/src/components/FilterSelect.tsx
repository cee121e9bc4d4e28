import { MenuItem, Select } from '@mui/material';
import { fontWeights, radii } from '@rambla/tokens';
import type { ReactElement } from 'react';

export interface FilterProps {
  label: string;
  /** The text of the option that turns the filter off. */
  allLabel: string;
  /** Labels by value. */
  options: Record<string, string>;
  value: string | undefined;
  onChange: (value: string) => void;
}

export function FilterSelect(props: Readonly<FilterProps>): ReactElement {
  const { label, allLabel, options, value = '', onChange } = props;
  return (
    <Select
      size="small"
      displayEmpty
      value={value}
      renderValue={() => (value ? (options[value] ?? value) : allLabel)}
      onChange={({ target }) => onChange(target.value)}
      inputProps={{ 'aria-label': label }}
      sx={{
        flexGrow: { xs: 1, sm: 0 },
        maxWidth: '100%',
        borderRadius: `${radii.pill}px`,
        fontWeight: fontWeights.bold,
        color: value ? 'primary.main' : 'text.primary',
        bgcolor: value ? 'action.selected' : 'background.default',
        '&:not(.Mui-focused) fieldset': { border: 0 },
      }}
    >
      <MenuItem value="">{allLabel}</MenuItem>
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <MenuItem key={optionValue} value={optionValue}>
          {optionLabel}
        </MenuItem>
      ))}
    </Select>
  );
}
