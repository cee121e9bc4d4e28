import { Stack } from '@mui/material';
import type { GridValidRowModel } from '@mui/x-data-grid';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FittedGrid, type FittedGridProps } from './FittedGrid';
import { useTableMetrics } from './useTableMetrics';

type DataTableProps<Row extends GridValidRowModel> = FittedGridProps<Row> & {
  /** Search field and filters, shown above the rows. */
  toolbar: ReactNode;
  /** Replaces the grid when there are no rows. */
  emptyState?: ReactNode;
};

export function DataTable<Row extends GridValidRowModel>(
  props: Readonly<DataTableProps<Row>>,
): ReactElement {
  const { toolbar, emptyState, ...gridProps } = props;
  const rootRef = useRef<HTMLDivElement>(null);
  const metrics = useTableMetrics(rootRef);
  const isEmpty = (props.rowCount ?? props.rows?.length) === 0 && !props.loading;
  return (
    <Stack ref={rootRef} sx={{ flex: 1, gap: 2 }}>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1 }}>
        {toolbar}
      </Stack>
      {isEmpty ? emptyState : metrics && <FittedGrid {...gridProps} metrics={metrics} />}
    </Stack>
  );
}
