import SearchOffIcon from '@mui/icons-material/SearchOffRounded';
import { Button } from '@mui/material';
import type { ContentKind } from '@rambla/core';
import { useQuery } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Link, Navigate, useLocation, useParams, useSearchParams } from 'react-router';
import { hasStatus } from '../api/ApiError';
import { fetchRecord } from '../api/records';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';
import { QueryGate } from '../components/QueryGate';
import type { EditorDefinition } from './editor.types';
import { RecordEditor } from './RecordEditor';

const NEW_RECORD_SEGMENT = 'new';

interface RecordEditorPageProps<Kind extends ContentKind, Values extends FieldValues> {
  definition: EditorDefinition<Kind, Values>;
  /** The form's fields. They read the form from context. */
  children: ReactNode;
}

function RecordLoader<Kind extends ContentKind, Values extends FieldValues>(
  props: Readonly<RecordEditorPageProps<Kind, Values> & { id: string }>,
): ReactElement {
  const { definition, id } = props;
  const { kind, noun } = definition;
  const [searchParams] = useSearchParams();
  const [isNew] = useState(searchParams.has(NEW_RECORD_SEGMENT));
  // The form is never filled from a cached record, and never refilled while it is open.
  const query = useQuery({
    queryKey: [kind, 'editor', id],
    queryFn: () => fetchRecord(kind, id),
    enabled: !isNew,
    staleTime: 'static',
    gcTime: 0,
  });

  if (isNew) return <RecordEditor {...props} initialRecord={undefined} />;
  if (hasStatus(query.error, 404)) {
    return (
      <>
        <PageHeader title="Not found" />
        <EmptyState
          Icon={SearchOffIcon}
          title={`There’s no such ${noun}`}
          description="Check the link, or look for it in the list."
          action={
            <Button variant="contained" component={Link} to={`/${kind}`}>
              All {kind}
            </Button>
          }
        />
      </>
    );
  }
  return (
    <QueryGate query={query}>
      {(record) => <RecordEditor {...props} initialRecord={record} />}
    </QueryGate>
  );
}

/** A new record gets its id before its first save, so that repeating that save adds no duplicate. */
export function RecordEditorPage<Kind extends ContentKind, Values extends FieldValues>(
  props: Readonly<RecordEditorPageProps<Kind, Values>>,
): ReactElement {
  const { id = NEW_RECORD_SEGMENT } = useParams();
  const { state } = useLocation();
  if (id !== NEW_RECORD_SEGMENT) return <RecordLoader key={id} id={id} {...props} />;
  return <NewRecordRedirect kind={props.definition.kind} state={state} />;
}

function NewRecordRedirect(props: Readonly<{ kind: ContentKind; state: unknown }>): ReactElement {
  const [id] = useState(() => `${props.kind.slice(0, -1)}-${nanoid(12)}`);
  return <Navigate replace to={`/${props.kind}/${id}?${NEW_RECORD_SEGMENT}`} state={props.state} />;
}
