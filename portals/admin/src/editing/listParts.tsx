import AddIcon from '@mui/icons-material/AddRounded';
import SearchOffIcon from '@mui/icons-material/SearchOffRounded';
import { Button } from '@mui/material';
import type { GridColDef } from '@mui/x-data-grid';
import type { ContentKind } from '@rambla/core';
import { memo, type ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import { getRecordPath, type RecordOf } from '../api/records';
import { EmptyState } from '../components/EmptyState';
import { TextCell } from '../components/table/TextCell';
import { useInstantFormatter } from '../hooks/useInstantFormatter';

export function AddButton(props: Readonly<{ kind: ContentKind; label: string }>): ReactElement {
  return (
    <Button variant="contained" component={Link} to={`/${props.kind}/new`} startIcon={<AddIcon />}>
      {props.label}
    </Button>
  );
}

export function NoMatchesState({ kind }: Readonly<{ kind: ContentKind }>): ReactElement {
  return (
    <EmptyState
      Icon={SearchOffIcon}
      title={`No ${kind} match`}
      description="Try other words, or fewer filters."
      action={
        <Button variant="outlined" component={Link} to={`/${kind}`} replace>
          Show all {kind}
        </Button>
      }
    />
  );
}

const LastChangeCell = memo(function LastChangeCell({
  record,
}: Readonly<{ record: RecordOf }>): ReactElement {
  const formatInstant = useInstantFormatter();
  return <TextCell text={formatInstant(record.updatedAt)} detail={record.updatedBy} />;
});

export function createLastChangeColumn<Row extends RecordOf>(): GridColDef<Row> {
  return {
    field: 'updatedAt',
    headerName: 'Last changed',
    width: 170,
    sortingOrder: ['desc', 'asc', null],
    renderCell: ({ row }) => <LastChangeCell record={row} />,
  };
}

/** Passes the list's filters along, so that the editor's back link returns to them. */
export function useRecordOpener(kind: ContentKind): (id: string) => void {
  const navigate = useNavigate();
  return (id) =>
    navigate(getRecordPath(kind, id), { state: { listSearch: window.location.search } });
}
