import OfferIcon from '@mui/icons-material/LocalOfferOutlined';
import {
  getOfferState,
  isOfferEndingSoon,
  type OfferListItem,
  type OfferState,
} from '@rambla/core';
import { useMemo, type ReactElement } from 'react';
import { useCity } from '../../api/city';
import { PageHeader } from '../../components/PageHeader';
import { AddButton } from '../../editing/listParts';
import { RecordTable, type StatusFilter } from '../../editing/RecordTable';
import { useNow } from '../../hooks/useNow';
import { createOfferColumns } from './offerColumns';

function createStatusFilters(now: Date): Record<string, StatusFilter<OfferListItem>> {
  const createFilter = (label: string, state: OfferState): StatusFilter<OfferListItem> => ({
    label,
    matches: ({ data }) => getOfferState(data, now) === state,
  });
  return {
    live: createFilter('Live', 'live'),
    endingSoon: { label: 'Ending this week', matches: ({ data }) => isOfferEndingSoon(data, now) },
    scheduled: createFilter('Scheduled', 'scheduled'),
    draft: createFilter('Drafts', 'draft'),
    ended: createFilter('Ended', 'ended'),
  };
}

export function OffersPage(): ReactElement {
  const now = useNow();
  const { timeZone } = useCity();
  const columns = useMemo(() => createOfferColumns(now, timeZone), [now, timeZone]);
  const addButton = <AddButton kind="offers" label="Add offer" />;
  return (
    <>
      <PageHeader
        title="Offers"
        subtitle="Deals and discounts, shown nearest first in the app."
        actions={addButton}
      />
      <RecordTable
        kind="offers"
        columns={columns}
        statusFilters={createStatusFilters(now)}
        getSearchText={({ data, venueName = '' }) => `${data.title} ${venueName}`}
        emptyState={{
          Icon: OfferIcon,
          title: 'No offers yet',
          description: 'An offer belongs to a venue, and shows in the app between its dates.',
          action: addButton,
        }}
      />
    </>
  );
}
