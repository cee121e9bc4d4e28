import HistoryIcon from '@mui/icons-material/HistoryRounded';
import { Alert, Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useCity } from '../../api/city';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryGate } from '../../components/QueryGate';
import { HistoryDays } from './HistoryDays';
import { HistoryToolbar } from './HistoryToolbar';
import { NO_FILTER, useChangeSets } from './useHistory';

export function HistoryPage(): ReactElement {
  const city = useCity();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useChangeSets(filter);

  const emptyState = Object.values(filter).some(Boolean) ? (
    <EmptyState
      Icon={HistoryIcon}
      title="No changes match"
      description="Try another name, or look at everything."
      action={<Button onClick={() => setFilter(NO_FILTER)}>Clear filters</Button>}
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
        subtitle={`Who changed what, in ${city.name} time. Anything deleted can be restored.`}
      />
      <HistoryToolbar filter={filter} onChange={setFilter} />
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
