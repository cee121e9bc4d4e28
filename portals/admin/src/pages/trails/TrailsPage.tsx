import RouteIcon from '@mui/icons-material/RouteOutlined';
import { Stack } from '@mui/material';
import { formatDistance, formatWalkingTime, type TrailListItem } from '@rambla/core';
import type { ReactElement } from 'react';
import { StatusChip } from '../../components/StatusChip';
import { TextCell } from '../../components/table/TextCell';
import { createRecordTable } from '../../editing/createRecordTable';
import { DraftChip } from '../../editing/DraftChip';
import { DRAFT_FILTERS, RecordListPage } from '../../editing/RecordListPage';
import { RouteThumbnail } from '../../waypoints/RouteThumbnail';
import { THEME_LABELS } from './trailEditor';

const table = createRecordTable<TrailListItem>({
  kind: 'trails',
  titleHeading: 'Trail',
  getDetail: ({ data }) => THEME_LABELS[data.theme],
  renderThumbnail: ({ data }) => <RouteThumbnail points={data.stops} />,
  status: {
    width: 230,
    getSortKey: ({ isDraft }) => isDraft,
    render: ({ isDraft, missingVenueCount }) => (
      <Stack
        direction="row"
        sx={{ height: '100%', alignItems: 'center', flexWrap: 'wrap', gap: 0.5 }}
      >
        <DraftChip isDraft={isDraft} />
        {missingVenueCount > 0 && <StatusChip label="Venue gone" tone="warning" />}
      </Stack>
    ),
  },
  otherColumns: [
    {
      field: 'stops',
      headerName: 'Stops',
      width: 100,
      valueGetter: (_, { data }) => data.stops.length,
    },
    {
      field: 'length',
      headerName: 'Length',
      width: 130,
      valueGetter: (_, { data }) => data.lengthMeters,
      renderCell: ({ value }) =>
        value > 0 ? (
          <TextCell text={formatDistance(value)} detail={formatWalkingTime(value)} />
        ) : (
          '–'
        ),
    },
  ],
});

export function TrailsPage(): ReactElement {
  return (
    <RecordListPage
      kind="trails"
      title="Trails"
      subtitle="Guided walks on art, architecture and entertainment."
      addLabel="Add trail"
      table={table}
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
