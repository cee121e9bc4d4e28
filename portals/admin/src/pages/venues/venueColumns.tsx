import type { GridColDef } from '@mui/x-data-grid';
import { formatStreetAddress, getVenueTypeLabel, type CityTime } from '@rambla/core';
import { memo, type ReactElement } from 'react';
import { getRecordPath, type RecordOf } from '../../api/records';
import { TextCell } from '../../components/table/TextCell';
import { VenueThumbnail } from '../../components/VenueThumbnail';
import { createLastChangeColumn } from '../../editing/listParts';
import { TodayMenu } from './TodayMenu';
import { VenueDetailIcons } from './VenueDetailIcons';
import { formatVenueLocation } from './venueLabels';

const NameCell = memo(function NameCell({
  record: { id, data },
}: Readonly<{ record: RecordOf<'venues'> }>): ReactElement {
  return (
    <TextCell
      text={data.name}
      detail={getVenueTypeLabel(data)}
      path={getRecordPath('venues', id)}
      leading={<VenueThumbnail venue={data} />}
    />
  );
});

export function renderCompactVenue(record: RecordOf<'venues'>, cityTime: CityTime): ReactElement {
  const { id, data } = record;
  return (
    <TextCell
      text={data.name}
      detail={formatVenueLocation(data)}
      path={getRecordPath('venues', id)}
      leading={<VenueThumbnail venue={data} />}
    >
      <TodayMenu record={record} cityTime={cityTime} />
    </TextCell>
  );
}

/** The grid renders every cell again for each change of the query, so the cells are memoised. */
export function createVenueColumns(cityTime: CityTime): GridColDef<RecordOf<'venues'>>[] {
  return [
    {
      field: 'name',
      headerName: 'Venue',
      flex: 3,
      minWidth: 240,
      renderCell: ({ row }) => <NameCell record={row} />,
    },
    {
      field: 'street',
      headerName: 'Address',
      flex: 2,
      minWidth: 180,
      renderCell: ({ row }) => (
        <TextCell text={formatStreetAddress(row.data)} detail={row.data.district} />
      ),
    },
    {
      field: 'status',
      headerName: 'Now',
      width: 180,
      sortable: false,
      renderCell: ({ row }) => <TodayMenu record={row} cityTime={cityTime} />,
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
}
