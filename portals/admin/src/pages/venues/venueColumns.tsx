import type { GridColDef } from '@mui/x-data-grid';
import { getVenueTypeLabel } from '@rambla/core';
import { getRecordPath, type RecordOf } from '../../api/records';
import { TextCell } from '../../components/TextCell';
import { VenueThumbnail } from '../../components/VenueThumbnail';
import { createLastChangeColumn } from '../../editing/listParts';
import { TodayMenu } from './TodayMenu';
import { VenueDetailIcons } from './VenueDetailIcons';
import { formatAddress } from './venueLabels';

export const venueColumns: GridColDef<RecordOf<'venues'>>[] = [
  {
    field: 'name',
    headerName: 'Venue',
    flex: 3,
    minWidth: 240,
    renderCell: ({ row: { id, data } }) => (
      <TextCell
        text={data.name}
        detail={getVenueTypeLabel(data)}
        path={getRecordPath('venues', id)}
        leading={<VenueThumbnail venue={data} />}
      />
    ),
  },
  {
    field: 'street',
    headerName: 'Address',
    flex: 2,
    minWidth: 180,
    renderCell: ({ row }) => <TextCell text={formatAddress(row.data)} detail={row.data.district} />,
  },
  {
    field: 'status',
    headerName: 'Now',
    width: 170,
    sortable: false,
    renderCell: ({ row }) => <TodayMenu record={row} />,
  },
  {
    field: 'details',
    headerName: 'Details',
    width: 124,
    sortable: false,
    renderCell: ({ row }) => <VenueDetailIcons venue={row.data} />,
  },
  createLastChangeColumn(),
];
