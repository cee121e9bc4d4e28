import type { GridColDef } from '@mui/x-data-grid';
import { getRecordTitle, type ContentKind } from '@rambla/core';
import type { ReactElement, ReactNode } from 'react';
import { getRecordPath, type RecordOf } from '../api/records';
import { TextCell } from '../components/table/TextCell';
import { createLastChangeColumn } from './listParts';

export interface RecordTable<Row extends RecordOf> {
  columns: GridColDef<Row>[];
  renderCompactRow(row: Row): ReactNode;
}

interface RecordTableOptions<Row extends RecordOf> {
  kind: ContentKind;
  titleHeading: string;
  getDetail(row: Row): string | undefined;
  renderThumbnail?(row: Row): ReactNode;
  status: { width: number; getSortKey(row: Row): string | boolean; render(row: Row): ReactNode };
  /** The columns between the status and the last change. */
  otherColumns: GridColDef<Row>[];
}

export function createRecordTable<Row extends RecordOf>(
  options: RecordTableOptions<Row>,
): RecordTable<Row> {
  const { kind, titleHeading, getDetail, renderThumbnail, status, otherColumns } = options;

  function renderTitle(row: Row, footer?: ReactNode): ReactElement {
    return (
      <TextCell
        text={getRecordTitle(row.data)}
        detail={getDetail(row)}
        path={getRecordPath(kind, row.id)}
        leading={renderThumbnail?.(row)}
      >
        {footer}
      </TextCell>
    );
  }

  return {
    renderCompactRow: (row) => renderTitle(row, status.render(row)),
    columns: [
      {
        field: 'title',
        headerName: titleHeading,
        flex: 1,
        minWidth: 260,
        valueGetter: (_, row) => getRecordTitle(row.data),
        renderCell: ({ row }) => renderTitle(row),
      },
      {
        field: 'status',
        headerName: 'Status',
        width: status.width,
        valueGetter: (_, row) => status.getSortKey(row),
        renderCell: ({ row }) => status.render(row),
      },
      ...otherColumns,
      createLastChangeColumn(),
    ],
  };
}
