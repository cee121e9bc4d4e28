import OfferIcon from '@mui/icons-material/LocalOfferOutlined';
import {
  getOfferState,
  isOfferEndingSoon,
  type OfferListItem,
  type OfferState,
} from '@rambla/core';
import { useMemo, type ReactElement } from 'react';
import { useCity } from '../../api/city';
import { RecordListPage, type StatusFilter } from '../../editing/RecordListPage';
import { useNow } from '../../hooks/useNow';
import { createOfferTable } from './createOfferTable';

function createStatusFilters(now: Date): Record<string, StatusFilter<OfferListItem>> {
  const createFilter = (label: string, state: OfferState): StatusFilter<OfferListItem> => ({
    label,
    matches: (row) => getOfferState(row, now) === state,
  });
  return {
    live: createFilter('Live', 'live'),
    endingSoon: { label: 'Ending this week', matches: (row) => isOfferEndingSoon(row, now) },
    scheduled: createFilter('Scheduled', 'scheduled'),
    draft: createFilter('Drafts', 'draft'),
    ended: createFilter('Ended', 'ended'),
    hidden: createFilter('Hidden', 'hidden'),
  };
}

export function OffersPage(): ReactElement {
  const now = useNow();
  const { timeZone } = useCity();
  const table = useMemo(() => createOfferTable(now, timeZone), [now, timeZone]);
  return (
    <RecordListPage
      kind="offers"
      title="Offers"
      subtitle="Deals and discounts, shown nearest first in the app."
      addLabel="Add offer"
      table={table}
      statusFilters={createStatusFilters(now)}
      getSearchText={({ data, venueName = '' }) => `${data.title} ${venueName}`}
      emptyState={{
        Icon: OfferIcon,
        description: 'An offer belongs to a venue, and shows in the app between its dates.',
      }}
    />
  );
}
