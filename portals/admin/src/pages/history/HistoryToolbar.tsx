import { Stack } from '@mui/material';
import { CONTENT_KINDS } from '@rambla/core';
import type { ReactElement } from 'react';
import { FilterTabs } from '../../components/FilterTabs';
import { SearchField } from '../../components/SearchField';
import { KIND_LABELS } from './historyLabels';
import type { HistoryFilter } from './useHistory';

const KIND_OPTIONS = Object.fromEntries(
  CONTENT_KINDS.map((kind) => [kind, KIND_LABELS[kind].plural]),
);

interface HistoryToolbarProps {
  filter: HistoryFilter;
  onChange: (changes: Partial<HistoryFilter>) => void;
}

export function HistoryToolbar({ filter, onChange }: Readonly<HistoryToolbarProps>): ReactElement {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1 }}>
      <SearchField
        label="Search by name or editor"
        value={filter.search}
        onChange={(search) => onChange({ search })}
      />
      <FilterTabs
        label="Kind of content"
        allLabel="All content"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <FilterTabs
        label="Kind of change"
        allLabel="Any change"
        options={{ deleted: 'Deletions' }}
        value={filter.action}
        onChange={(action) => onChange({ action })}
      />
    </Stack>
  );
}
