import HistoryIcon from '@mui/icons-material/HistoryRounded';
import { Alert, Button } from '@mui/material';
import { CONTENT_KINDS } from '@rambla/core';
import { useState, type ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';
import { useCity } from '../../api/city';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryGate } from '../../components/QueryGate';
import { HistoryDays } from './HistoryDays';
import { KIND_LABELS } from './historyLabels';
import { HistoryToolbar } from './HistoryToolbar';
import { NO_FILTER, useChangeSets } from './useHistory';

export function HistoryPage(): ReactElement {
  const city = useCity();
  const [searchParams] = useSearchParams();
  const [toolbarFilter, setToolbarFilter] = useState(NO_FILTER);

  // A record's own page links here with its kind and id.
  const kind = CONTENT_KINDS.find((value) => value === searchParams.get('kind'));
  const recordId = searchParams.get('recordId');
  const record = kind && recordId ? { kind, recordId } : undefined;
  const filter = record ? { ...NO_FILTER, ...record } : toolbarFilter;
  const query = useChangeSets(filter);

  const subject = record ? `this ${KIND_LABELS[record.kind].singular.toLowerCase()}` : 'what';
  const emptyState =
    !record && Object.values(filter).some(Boolean) ? (
      <EmptyState
        Icon={HistoryIcon}
        title="No changes match"
        description="Try another name, or look at everything."
        action={<Button onClick={() => setToolbarFilter(NO_FILTER)}>Clear filters</Button>}
      />
    ) : (
      <EmptyState
        Icon={HistoryIcon}
        title="Nothing has changed yet"
        description="Every edit, import and deletion will be listed here."
      />
    );

  return (
    <>
      <PageHeader
        title="History"
        subtitle={`Who changed ${subject}, in ${city.name} time. Anything deleted can be restored.`}
        actions={
          record && (
            <Button component={Link} to="/history" variant="outlined">
              Show all changes
            </Button>
          )
        }
      />
      {!record && <HistoryToolbar filter={filter} onChange={setToolbarFilter} />}
      <QueryGate query={query}>
        {(changeSets) =>
          changeSets.length > 0 ? (
            <HistoryDays changeSets={changeSets} filter={filter} />
          ) : (
            emptyState
          )
        }
      </QueryGate>
      {query.isFetchNextPageError && <Alert severity="error">{query.error.message}</Alert>}
      {query.hasNextPage && (
        <Button
          variant="outlined"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
          sx={{ alignSelf: 'center' }}
        >
          Show earlier changes
        </Button>
      )}
    </>
  );
}
