import type { GridColDef, GridColumnVisibilityModel, GridValidRowModel } from '@mui/x-data-grid';
import { useMemo, type ReactNode } from 'react';
import type { TableMetrics } from './useTableMetrics';

const SCROLLBAR_WIDTH = 16;
const MIN_COLUMN_COUNT = 3;
const COMPACT_FIELD = 'compact';

interface FitOptions<Row extends GridValidRowModel> {
  label: string;
  /** Their widths are for the default text size. */
  columns: readonly GridColDef<Row>[];
  renderCompactRow: (row: Row) => ReactNode;
  metrics: TableMetrics;
}

interface FittedColumns<Row extends GridValidRowModel> {
  columns: GridColDef<Row>[];
  columnVisibilityModel: GridColumnVisibilityModel;
  isCompact: boolean;
}

function countFittingColumns(widths: readonly number[], availableWidth: number): number {
  let totalWidth = 0;
  return widths.filter((width) => (totalWidth += width) <= availableWidth).length;
}

/** Hides the trailing columns that don't fit. If too few remain, one compact column replaces all. */
export function useFittedColumns<Row extends GridValidRowModel>(
  options: FitOptions<Row>,
): FittedColumns<Row> {
  const { label, columns, renderCompactRow, metrics } = options;
  const { fontScale } = metrics;
  const fittingCount = countFittingColumns(
    columns.map(({ width, minWidth = 0 }) => (width ?? minWidth) * fontScale),
    metrics.width - SCROLLBAR_WIDTH,
  );

  return useMemo(() => {
    const isCompact = fittingCount < MIN_COLUMN_COUNT;
    const scaledColumns = columns.map((column) =>
      column.width
        ? { ...column, width: column.width * fontScale }
        : { ...column, minWidth: (column.minWidth ?? 0) * fontScale },
    );
    const compactColumn: GridColDef<Row> = {
      field: COMPACT_FIELD,
      headerName: label,
      flex: 1,
      sortable: false,
      cellClassName: 'is-compact',
      renderCell: ({ row }) => renderCompactRow(row),
    };
    const visibilities = columns.map(({ field }, index) => [
      field,
      !isCompact && index < fittingCount,
    ]);
    return {
      isCompact,
      columns: [...scaledColumns, compactColumn],
      columnVisibilityModel: { ...Object.fromEntries(visibilities), [COMPACT_FIELD]: isCompact },
    };
  }, [label, columns, renderCompactRow, fittingCount, fontScale]);
}
