import ExploreIcon from '@mui/icons-material/ExploreOutlined';
import type { GridColDef } from '@mui/x-data-grid';
import type { ReactElement } from 'react';
import { getRecordPath, type RecordOf } from '../../api/records';
import { TextCell } from '../../components/TextCell';
import { DraftChip } from '../../editing/DraftChip';
import { createLastChangeColumn } from '../../editing/listParts';
import { DRAFT_FILTERS, RecordListPage } from '../../editing/RecordListPage';
import { RouteThumbnail } from '../../waypoints/RouteThumbnail';

const columns: GridColDef<RecordOf<'hunts'>>[] = [
  {
    field: 'title',
    headerName: 'Hunt',
    flex: 1,
    minWidth: 260,
    valueGetter: (_, { data }) => data.title,
    renderCell: ({ row: { id, data } }) => (
      <TextCell
        text={data.title}
        detail={data.steps[0]?.clue}
        path={getRecordPath('hunts', id)}
        leading={
          <RouteThumbnail
            points={data.steps.map((step) => ({ lat: step.targetLat, lng: step.targetLng }))}
          />
        }
      />
    ),
  },
  {
    field: 'isDraft',
    headerName: 'Status',
    width: 140,
    renderCell: ({ row }) => <DraftChip isDraft={row.isDraft} />,
  },
  {
    field: 'steps',
    headerName: 'Clues',
    width: 100,
    valueGetter: (_, row) => row.data.steps.length,
  },
  createLastChangeColumn(),
];

export function HuntsPage(): ReactElement {
  return (
    <RecordListPage<RecordOf<'hunts'>>
      kind="hunts"
      title="Hunts"
      subtitle="Clues that lead to hidden places, with a question at each."
      addLabel="Add hunt"
      columns={columns}
      statusFilters={DRAFT_FILTERS}
      getSearchText={({ data }) => [data.title, ...data.steps.map(({ clue }) => clue)].join(' ')}
      emptyState={{
        Icon: ExploreIcon,
        description: 'Hide a few targets on the map, write a clue for each, and publish.',
      }}
    />
  );
}
