import ExploreIcon from '@mui/icons-material/ExploreOutlined';
import type { ReactElement } from 'react';
import type { RecordOf } from '../../api/records';
import { createRecordTable } from '../../editing/createRecordTable';
import { DraftChip } from '../../editing/DraftChip';
import { DRAFT_FILTERS, RecordListPage } from '../../editing/RecordListPage';
import { RouteThumbnail } from '../../waypoints/RouteThumbnail';

const table = createRecordTable<RecordOf<'hunts'>>({
  kind: 'hunts',
  titleHeading: 'Hunt',
  getDetail: ({ data }) => data.steps[0]?.clue,
  renderThumbnail: ({ data }) => (
    <RouteThumbnail
      points={data.steps.map((step) => ({ lat: step.targetLat, lng: step.targetLng }))}
    />
  ),
  status: {
    width: 140,
    getSortKey: ({ isDraft }) => isDraft,
    render: ({ isDraft }) => <DraftChip isDraft={isDraft} />,
  },
  otherColumns: [
    {
      field: 'steps',
      headerName: 'Clues',
      width: 100,
      valueGetter: (_, { data }) => data.steps.length,
    },
  ],
});

export function HuntsPage(): ReactElement {
  return (
    <RecordListPage<RecordOf<'hunts'>>
      kind="hunts"
      title="Hunts"
      subtitle="Clues that lead to hidden places, with a question at each."
      addLabel="Add hunt"
      table={table}
      statusFilters={DRAFT_FILTERS}
      getSearchText={({ data }) => [data.title, ...data.steps.map(({ clue }) => clue)].join(' ')}
      emptyState={{
        Icon: ExploreIcon,
        description: 'Hide a few targets on the map, write a clue for each, and publish.',
      }}
    />
  );
}
