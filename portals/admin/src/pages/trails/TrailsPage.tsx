import RouteIcon from '@mui/icons-material/RouteOutlined';
import { Stack } from '@mui/material';
import type { GridColDef } from '@mui/x-data-grid';
import { formatDistance, formatWalkingTime, type TrailListItem } from '@rambla/core';
import type { ReactElement } from 'react';
import { getRecordPath } from '../../api/records';
import { StatusChip } from '../../components/StatusChip';
import { TextCell } from '../../components/TextCell';
import { DraftChip } from '../../editing/DraftChip';
import { createLastChangeColumn } from '../../editing/listParts';
import { DRAFT_FILTERS, RecordListPage } from '../../editing/RecordListPage';
import { RouteThumbnail } from '../../waypoints/RouteThumbnail';
import { THEME_LABELS } from './trailEditor';

const columns: GridColDef<TrailListItem>[] = [
  {
    field: 'title',
    headerName: 'Trail',
    flex: 1,
    minWidth: 260,
    valueGetter: (_, { data }) => data.title,
    renderCell: ({ row: { id, data } }) => (
      <TextCell
        text={data.title}
        detail={THEME_LABELS[data.theme]}
        path={getRecordPath('trails', id)}
        leading={<RouteThumbnail points={data.stops} />}
      />
    ),
  },
  {
    field: 'isDraft',
    headerName: 'Status',
    width: 230,
    renderCell: ({ row }) => (
      <Stack direction="row" sx={{ height: '100%', alignItems: 'center', gap: 0.5 }}>
        <DraftChip isDraft={row.isDraft} />
        {row.missingVenueCount > 0 && <StatusChip label="Venue gone" tone="warning" />}
      </Stack>
    ),
  },
  {
    field: 'stops',
    headerName: 'Stops',
    width: 100,
    valueGetter: (_, row) => row.data.stops.length,
  },
  {
    field: 'length',
    headerName: 'Length',
    width: 130,
    valueGetter: (_, { data }) => data.lengthMeters,
    renderCell: ({ value }) =>
      value > 0 ? <TextCell text={formatDistance(value)} detail={formatWalkingTime(value)} /> : '–',
  },
  createLastChangeColumn(),
];

export function TrailsPage(): ReactElement {
  return (
    <RecordListPage
      kind="trails"
      title="Trails"
      subtitle="Guided walks on art, architecture and entertainment."
      addLabel="Add trail"
      columns={columns}
      statusFilters={{
        ...DRAFT_FILTERS,
        missingVenue: { label: 'Venue gone', matches: (row) => row.missingVenueCount > 0 },
      }}
      getSearchText={({ data }) => [data.title, ...data.stops.map(({ name }) => name)].join(' ')}
      emptyState={{
        Icon: RouteIcon,
        description: 'Place a few stops on the map, tell their stories, and publish.',
      }}
    />
  );
}
