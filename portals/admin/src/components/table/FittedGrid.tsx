import { Box, Stack } from '@mui/material';
import { DataGrid, type DataGridProps, type GridValidRowModel } from '@mui/x-data-grid';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { toRem } from '../../theme/units';
import { gridStyle } from './gridStyle';
import { useFittedColumns } from './useFittedColumns';
import type { TableMetrics } from './useTableMetrics';

const PAGE_SIZE = 100;
const ROW_HEIGHT = 56;
const HEADER_HEIGHT = 44;

export type FittedGridProps<Row extends GridValidRowModel> = DataGridProps<Row> & {
  label: string;
  /** Replaces a row's cells where the table is too narrow for columns. */
  renderCompactRow: (row: Row) => ReactNode;
  /** Called for a click on a row, and for Enter in one of its cells. */
  onRowOpen?: (id: string) => void;
};

const frameStyle = {
  flex: 1,
  minHeight: toRem(320),
  position: 'relative',
  '& > div': { position: 'absolute', width: '100%', maxHeight: '100%' },
};

export const getAutoRowHeight = (): 'auto' => 'auto';

/** Grows up to the remaining height of the page, then scrolls. If compact, the page scrolls. */
export function FittedGrid<Row extends GridValidRowModel>(
  props: Readonly<FittedGridProps<Row> & { metrics: TableMetrics }>,
): ReactElement {
  const { label, columns, renderCompactRow, onRowOpen, metrics, ...gridProps } = props;
  const frameRef = useRef<HTMLDivElement>(null);
  const { isCompact, ...columnProps } = useFittedColumns({
    label,
    columns,
    renderCompactRow,
    metrics,
  });
  const rowCount = gridProps.rowCount ?? gridProps.rows?.length ?? 0;

  return (
    <Box ref={frameRef} sx={isCompact ? undefined : frameStyle}>
      <Stack sx={{ height: gridProps.loading ? '100dvh' : undefined }}>
        <DataGrid
          // The grid keeps its rows' automatic height when `getRowHeight` is removed.
          key={String(isCompact)}
          aria-label={label}
          rowHeight={ROW_HEIGHT * metrics.fontScale}
          columnHeaderHeight={HEADER_HEIGHT * metrics.fontScale}
          pageSizeOptions={[PAGE_SIZE]}
          hideFooter={rowCount <= PAGE_SIZE}
          disableColumnMenu
          disableColumnResize
          rowSelection={false}
          slotProps={{ loadingOverlay: { variant: 'skeleton', noRowsVariant: 'skeleton' } }}
          sx={[gridStyle, onRowOpen ? { '& [data-id]': { cursor: 'pointer' } } : {}]}
          {...gridProps}
          {...columnProps}
          getRowHeight={isCompact ? getAutoRowHeight : gridProps.getRowHeight}
          onRowClick={({ id }) => onRowOpen?.(String(id))}
          onCellKeyDown={({ id }, { key, target, currentTarget }) => {
            if (key === 'Enter' && target === currentTarget) onRowOpen?.(String(id));
          }}
          onPaginationModelChange={(...change) => {
            gridProps.onPaginationModelChange?.(...change);
            if (isCompact) frameRef.current?.scrollIntoView();
          }}
        />
      </Stack>
    </Box>
  );
}
