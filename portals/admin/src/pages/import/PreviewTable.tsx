import { Box, Stack, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import type { GridColDef } from '@mui/x-data-grid';
import type { ImportReport, ImportRowResult } from '@rambla/core';
import { useState, type ReactElement } from 'react';
import { DataTable } from '../../components/table/DataTable';
import { FieldChangeList } from '../../components/FieldChangeList';
import { getAutoRowHeight } from '../../components/table/FittedGrid';

/** Ordered by how much each needs the editor's attention. */
const OUTCOME_LABELS = {
  refused: { tab: 'Refused', details: 'Column and problem' },
  changed: { tab: 'Changed', details: 'Changes' },
  added: { tab: 'New', details: 'Address' },
  kept: { tab: 'Left as edited', details: 'Reason' },
};
type ListedOutcome = keyof typeof OUTCOME_LABELS;

function RowDetails({ detail, fieldChanges, problems }: Readonly<ImportRowResult>): ReactElement {
  if (fieldChanges) return <FieldChangeList changes={fieldChanges} />;
  return (
    <Stack sx={{ gap: 0.5, overflowWrap: 'anywhere' }}>
      {detail && <Typography variant="body2">{detail}</Typography>}
      {problems?.map(({ column, message }, index) => (
        <Typography key={index} variant="body2">
          <Box component="b" sx={{ color: 'error.main' }}>
            {column && `${column}: `}
          </Box>
          {message}
        </Typography>
      ))}
    </Stack>
  );
}

function renderCompactRow(result: ImportRowResult): ReactElement {
  return (
    <>
      <Typography variant="subtitle1" sx={{ mb: 0.5 }}>
        Row {result.row}: {result.title || 'No name'}
      </Typography>
      <RowDetails {...result} />
    </>
  );
}

function createColumns(outcome: ListedOutcome): GridColDef<ImportRowResult>[] {
  const columns: GridColDef<ImportRowResult>[] = [
    { field: 'row', headerName: 'Row', width: 80 },
    {
      field: 'title',
      headerName: 'Name',
      flex: 1,
      minWidth: 160,
      renderCell: ({ row }) => (
        <Typography variant="subtitle2" sx={{ py: 1.5 }}>
          {row.title || 'No name'}
        </Typography>
      ),
    },
    {
      field: 'detail',
      headerName: OUTCOME_LABELS[outcome].details,
      flex: 3,
      minWidth: 320,
      renderCell: ({ row }) => (
        <Box sx={{ py: 1.5 }}>
          <RowDetails {...row} />
        </Box>
      ),
    },
  ];
  return columns.map((column) => ({ ...column, display: 'flex', sortable: false }));
}

export function PreviewTable({ report }: Readonly<{ report: ImportReport }>): ReactElement | null {
  const { counts } = report;
  const outcomes = (Object.keys(OUTCOME_LABELS) as ListedOutcome[]).filter(
    (key) => counts[key] > 0,
  );
  const [chosenOutcome, setChosenOutcome] = useState<ListedOutcome>();
  const outcome = outcomes.find((key) => key === chosenOutcome) ?? outcomes[0];
  if (!outcome) return null;

  const rows = report.rows.filter((row) => row.outcome === outcome);
  const notes = [
    counts.unchanged > 0 && `${counts.unchanged.toLocaleString('en-GB')} unchanged`,
    rows.length < counts[outcome] && `The first ${rows.length.toLocaleString('en-GB')} are listed`,
  ];
  const toolbar = (
    <>
      <ToggleButtonGroup
        aria-label="Rows to show"
        value={outcome}
        onChange={(_event, value) => setChosenOutcome(value ?? outcome)}
      >
        {outcomes.map((key) => (
          <ToggleButton key={key} value={key}>
            {OUTCOME_LABELS[key].tab} · {counts[key].toLocaleString('en-GB')}
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      <Typography variant="body2" color="textSecondary" sx={{ ml: 1 }}>
        {notes.filter(Boolean).join(' · ')}
      </Typography>
    </>
  );

  return (
    <DataTable
      label="Preview"
      toolbar={toolbar}
      rows={rows}
      columns={createColumns(outcome)}
      renderCompactRow={renderCompactRow}
      getRowId={({ row }) => row}
      getRowHeight={getAutoRowHeight}
    />
  );
}
