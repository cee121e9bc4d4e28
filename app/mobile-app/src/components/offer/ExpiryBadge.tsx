import type { ReactElement } from 'react';
import type { OfferExpiry } from '@rambla/core';
import { Badge } from '@/components/ui';
import { offersStrings } from '@/i18n/offers.strings';

export function ExpiryBadge({ expiry }: Readonly<{ expiry: OfferExpiry }>): ReactElement {
  const isLastDay = expiry.remainingDayCount === 0;
  return (
    <Badge
      tone="reward"
      icon={isLastDay ? 'timer' : 'event'}
      isFilled={isLastDay}
      label={offersStrings.getExpiry(expiry)}
    />
  );
}
