import HistoryIcon from '@mui/icons-material/HistoryRounded';
import { Alert, Button } from '@mui/material';
import { CONTENT_KINDS } from '@rambla/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCity } from '../../api/city';
import { getRecordPath } from '../../api/records';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryGate } from '../../components/QueryGate';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { HistoryDays } from './HistoryDays';
import { KIND_LABELS } from './historyLabels';
import { HistoryToolbar } from './HistoryToolbar';
import { NO_FILTER, useChangeSets } from './useHistory';

export function HistoryPage(): ReactElement {
  const city = useCity();
  const [{ search = '', ...parameters }, updateFilters] = useUrlFilters();
  const kind = CONTENT_KINDS.find((value) => value === parameters.kind);
  // A record's own page links here with its kind and id.
  const record = kind && parameters.recordId ? { kind, recordId: parameters.recordId } : undefined;
  const action = parameters.action === 'deleted' ? parameters.action : '';
  const filter = record
    ? { ...NO_FILTER, ...record }
    : { ...NO_FILTER, search, kind: kind ?? '', action };
  const query = useChangeSets(filter);

  const subject = record ? `this ${KIND_LABELS[record.kind].singular.toLowerCase()}` : 'what';
  const emptyState =
    !record && Object.values(filter).some(Boolean) ? (
      <EmptyState
        Icon={HistoryIcon}
        title="No changes match"
        description="Try another name, or look at everything."
        action={
          <Button variant="outlined" onClick={() => updateFilters(NO_FILTER)}>
            Clear filters
          </Button>
        }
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
        backLink={
          record && {
            path: getRecordPath(record.kind, record.recordId),
            label: `Back to ${subject}`,
          }
        }
        actions={
          record && (
            <Button component={Link} to="/history" variant="outlined">
              Show all changes
            </Button>
          )
        }
      />
      {!record && <HistoryToolbar filter={filter} onChange={updateFilters} />}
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
