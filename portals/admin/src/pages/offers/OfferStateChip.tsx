import type { OfferState } from '@rambla/core';
import type { ReactElement } from 'react';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';

const OFFER_STATE_CHIPS: Record<OfferState, StatusChipProps> = {
  draft: { label: 'Draft' },
  scheduled: { label: 'Scheduled', tone: 'primary' },
  live: { label: 'Live', tone: 'success' },
  ended: { label: 'Ended' },
  hidden: { label: 'Hidden', tone: 'warning' },
};

export function OfferStateChip({ state }: Readonly<{ state: OfferState }>): ReactElement {
  return <StatusChip {...OFFER_STATE_CHIPS[state]} />;
}
