import { Box, Stack } from '@mui/material';
import { DataGrid, type DataGridProps, type GridValidRowModel } from '@mui/x-data-grid';
import { fontWeights, radii } from '@rambla/tokens';
import type { ReactElement, ReactNode } from 'react';

const TABLE_PAGE_SIZE = 100;

type DataTableProps<Row extends GridValidRowModel> = DataGridProps<Row> & {
  label: string;
  /** Search field and filters, shown above the rows. */
  toolbar?: ReactNode;
  /** Replaces the table when there are no rows. */
  emptyState?: ReactNode;
};

const gridStyle = {
  '--DataGrid-rowBorderColor': 'var(--mui-palette-divider)',
  '& .MuiDataGrid-columnHeader, & .MuiDataGrid-columnHeaders .MuiDataGrid-filler': {
    bgcolor: 'background.default',
  },
  '& .MuiDataGrid-footerContainer': { borderColor: 'divider' },
  bgcolor: 'background.paper',
  maxHeight: '100%',
  overflow: 'hidden',
  borderColor: 'divider',
  borderRadius: `${radii.tile}px`,
  fontWeight: fontWeights.medium,
  '& .MuiDataGrid-columnHeaderTitle': { fontWeight: fontWeights.bold, color: 'text.secondary' },
  // Lets the browser reuse the paint of unchanged rows while the table scrolls.
  '& .MuiDataGrid-row': { contain: 'paint' },
  '& .MuiDataGrid-columnSeparator': { display: 'none' },
  '& :is(.MuiDataGrid-cell, .MuiDataGrid-columnHeader)': {
    px: 2,
    '&:focus-within:not(:focus-visible)': { outline: 'none' },
  },
};

/** Grows with its rows up to the remaining height of the page, then scrolls. */
export function DataTable<Row extends GridValidRowModel>(
  props: Readonly<DataTableProps<Row>>,
): ReactElement {
  const { label, toolbar, emptyState, ...gridProps } = props;
  const rowCount = gridProps.rowCount ?? gridProps.rows?.length ?? 0;
  const isEmpty = rowCount === 0 && !gridProps.loading;
  return (
    <Stack sx={{ flex: 1, gap: 2 }}>
      {toolbar && (
        <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1 }}>
          {toolbar}
        </Stack>
      )}
      {isEmpty && emptyState ? (
        emptyState
      ) : (
        <Box sx={{ flex: 1, minHeight: 360, position: 'relative' }}>
          <Stack
            sx={{
              position: 'absolute',
              width: '100%',
              maxHeight: '100%',
              height: gridProps.loading ? '100%' : undefined,
            }}
          >
            <DataGrid
              aria-label={label}
              rowHeight={56}
              columnHeaderHeight={44}
              pageSizeOptions={[TABLE_PAGE_SIZE]}
              hideFooter={rowCount <= TABLE_PAGE_SIZE}
              disableColumnMenu
              disableColumnResize
              rowSelection={false}
              sx={[gridStyle, gridProps.onRowClick ? { '& [data-id]': { cursor: 'pointer' } } : {}]}
              {...gridProps}
            />
          </Stack>
        </Box>
      )}
    </Stack>
  );
}
