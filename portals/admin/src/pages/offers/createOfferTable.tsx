import { formatOfferValidity, getOfferState, type OfferListItem } from '@rambla/core';
import { TextCell } from '../../components/table/TextCell';
import { createRecordTable, type RecordTable } from '../../editing/createRecordTable';
import { OfferStateChip } from './OfferStateChip';

export function createOfferTable(now: Date, timeZone: string): RecordTable<OfferListItem> {
  return createRecordTable<OfferListItem>({
    kind: 'offers',
    titleHeading: 'Offer',
    getDetail: ({ venueName }) => venueName ?? 'Venue no longer listed',
    status: {
      width: 130,
      getSortKey: (row) => getOfferState(row, now),
      render: (row) => <OfferStateChip state={getOfferState(row, now)} />,
    },
    otherColumns: [
      {
        field: 'endsAt',
        headerName: 'Dates',
        width: 240,
        valueGetter: (_, { data }) => Date.parse(data.endsAt),
        renderCell({ row }) {
          const { from, until } = formatOfferValidity(row.data, timeZone);
          return <TextCell text={`Until ${until}`} detail={`From ${from}`} />;
        },
      },
    ],
  });
}
