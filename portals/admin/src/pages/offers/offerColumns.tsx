import type { GridColDef } from '@mui/x-data-grid';
import {
  formatOfferValidity,
  getOfferState,
  type OfferListItem,
  type OfferState,
} from '@rambla/core';
import { getRecordPath } from '../../api/records';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { TextCell } from '../../components/TextCell';
import { createLastChangeColumn } from '../../editing/listParts';

const OFFER_STATE_CHIPS: Record<OfferState, StatusChipProps> = {
  draft: { label: 'Draft' },
  scheduled: { label: 'Scheduled', tone: 'primary' },
  live: { label: 'Live', tone: 'success' },
  ended: { label: 'Ended' },
  hidden: { label: 'Hidden', tone: 'warning' },
};

export function createOfferColumns(now: Date, timeZone: string): GridColDef<OfferListItem>[] {
  return [
    {
      field: 'title',
      headerName: 'Offer',
      flex: 3,
      minWidth: 260,
      valueGetter: (_, { data }) => data.title,
      renderCell: ({ row: { id, data, venueName } }) => (
        <TextCell
          text={data.title}
          detail={venueName ?? 'Venue no longer listed'}
          path={getRecordPath('offers', id)}
        />
      ),
    },
    {
      field: 'state',
      headerName: 'Status',
      width: 140,
      valueGetter: (_, row) => getOfferState(row, now),
      renderCell: ({ row }) => <StatusChip {...OFFER_STATE_CHIPS[getOfferState(row, now)]} />,
    },
    {
      field: 'endsAt',
      headerName: 'Dates',
      flex: 2,
      minWidth: 240,
      valueGetter: (_, { data }) => Date.parse(data.endsAt),
      renderCell({ row }) {
        const { from, until } = formatOfferValidity(row.data, timeZone);
        return <TextCell text={`Until ${until}`} detail={`From ${from}`} />;
      },
    },
    createLastChangeColumn(),
  ];
}
