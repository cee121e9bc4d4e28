import { Stack, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { CONTENT_KINDS } from '@rambla/core';
import type { ReactElement } from 'react';
import { SearchField } from '../../components/SearchField';
import { KIND_LABELS } from './historyLabels';
import type { HistoryFilter } from './useHistory';

interface HistoryToolbarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryToolbar({ filter, onChange }: Readonly<HistoryToolbarProps>): ReactElement {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1 }}>
      <SearchField
        label="Search by name or editor"
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
      />
      <ToggleButtonGroup
        aria-label="Kind of content"
        value={filter.kind}
        onChange={(_event, kind) => onChange({ ...filter, kind: kind ?? '' })}
      >
        <ToggleButton value="">All</ToggleButton>
        {CONTENT_KINDS.map((kind) => (
          <ToggleButton key={kind} value={kind}>
            {KIND_LABELS[kind].plural}
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      <ToggleButtonGroup
        aria-label="Kind of change"
        value={filter.action}
        onChange={(_event, action) => onChange({ ...filter, action: action ?? '' })}
      >
        <ToggleButton value="">Any change</ToggleButton>
        <ToggleButton value="deleted">Deletions</ToggleButton>
      </ToggleButtonGroup>
    </Stack>
  );
}
