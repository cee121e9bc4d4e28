import { ToggleButton, ToggleButtonGroup, useMediaQuery } from '@mui/material';
import type { ReactElement } from 'react';
import { FilterSelect, type FilterProps } from './FilterSelect';

/** Shows every option at once, except in a narrow window, where it is a `FilterSelect`. */
export function FilterTabs(props: Readonly<FilterProps>): ReactElement {
  const { label, allLabel, options, value = '', onChange } = props;
  const isNarrow = useMediaQuery((theme) => theme.breakpoints.down('sm'), { noSsr: true });
  if (isNarrow) return <FilterSelect {...props} />;
  return (
    <ToggleButtonGroup
      aria-label={label}
      value={value}
      onChange={(_, option) => onChange(option ?? '')}
    >
      <ToggleButton value="">{allLabel}</ToggleButton>
      {Object.entries(options).map(([option, optionLabel]) => (
        <ToggleButton key={option} value={option}>
          {optionLabel}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
