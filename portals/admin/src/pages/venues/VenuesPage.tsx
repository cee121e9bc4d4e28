import StorefrontIcon from '@mui/icons-material/StorefrontOutlined';
import { Button } from '@mui/material';
import { useGridApiRef } from '@mui/x-data-grid';
import { venueQuerySchema, VENUE_PAGE_SIZE, type VenuePage } from '@rambla/core';
import { useCallback, useMemo, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useVenuePage, type RecordOf } from '../../api/records';
import { DataTable } from '../../components/table/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PageHeader } from '../../components/PageHeader';
import { AddButton, NoMatchesState, useRecordOpener } from '../../editing/listParts';
import { useCityTime } from '../../hooks/useCityTime';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { createVenueColumns, renderCompactVenue } from './venueColumns';
import { VenueFilters } from './VenueFilters';

const EMPTY_PAGE: VenuePage = { records: [], matchCount: 0, totalCount: 0, districts: [] };

function describeCount({ matchCount, totalCount }: VenuePage): string {
  const total = `${totalCount.toLocaleString('en-GB')} ${totalCount === 1 ? 'venue' : 'venues'}`;
  return matchCount === totalCount ? total : `${matchCount.toLocaleString('en-GB')} of ${total}`;
}

function NoVenuesState(): ReactElement {
  return (
    <EmptyState
      Icon={StorefrontIcon}
      title="No venues yet"
      description="Load your city’s venues from a spreadsheet, or add them one at a time."
      action={
        <Button variant="contained" component={Link} to="/import">
          Import a spreadsheet
        </Button>
      }
    />
  );
}

export function VenuesPage(): ReactElement {
  const [filters, updateFilters] = useUrlFilters();
  const query = venueQuerySchema.parse(filters);
  const { sort, direction, page } = query;
  const { data, error, isPending, refetch } = useVenuePage(query);
  const venuePage = data ?? EMPTY_PAGE;
  const cityTime = useCityTime();
  const columns = useMemo(() => createVenueColumns(cityTime), [cityTime]);
  const renderCompactRow = useCallback(
    (record: RecordOf<'venues'>) => renderCompactVenue(record, cityTime),
    [cityTime],
  );
  const openRecord = useRecordOpener('venues');
  // The grid returns to its first page when it gets a new sort model.
  const sortModel = useMemo(
    () => (sort ? [{ field: sort, sort: direction }] : []),
    [sort, direction],
  );

  const gridRef = useGridApiRef();

  function changeFilters(changes: Record<string, string | undefined>): void {
    updateFilters({ ...changes, page: undefined });
    gridRef.current?.scroll({ top: 0 });
  }

  return (
    <>
      <PageHeader
        title="Venues"
        subtitle={<span role="status">{data ? describeCount(data) : '\u00a0'}</span>}
        actions={<AddButton kind="venues" label="Add venue" />}
      />
      {data?.totalCount === 0 ? (
        <NoVenuesState />
      ) : (
        <DataTable
          label="Venues"
          apiRef={gridRef}
          toolbar={
            <VenueFilters query={query} districts={venuePage.districts} onChange={changeFilters} />
          }
          emptyState={
            error ? (
              <ErrorState error={error} onRetry={() => refetch()} />
            ) : (
              <NoMatchesState kind="venues" />
            )
          }
          columns={columns}
          renderCompactRow={renderCompactRow}
          rows={venuePage.records}
          rowCount={isPending ? page * VENUE_PAGE_SIZE : venuePage.matchCount}
          loading={isPending}
          paginationMode="server"
          paginationModel={{ page: page - 1, pageSize: VENUE_PAGE_SIZE }}
          onPaginationModelChange={(model) =>
            updateFilters({ page: model.page > 0 ? `${model.page + 1}` : undefined })
          }
          sortingMode="server"
          sortModel={sortModel}
          onSortModelChange={([item]) =>
            changeFilters({ sort: item?.field, direction: item?.sort ?? undefined })
          }
          onRowOpen={openRecord}
        />
      )}
    </>
  );
}
