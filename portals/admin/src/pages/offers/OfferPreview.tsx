import { Alert } from '@mui/material';
import { formatOfferValidity } from '@rambla/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCity } from '../../api/city';
import { useVenueRecord } from '../../api/records';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import { OfferCard } from './OfferCard';
import { toOfferData, type OfferValues } from './offerEditor';

export function OfferPreview(): ReactElement {
  const { timeZone } = useCity();
  const now = useNow();
  const offer = toOfferData(useWatch<OfferValues>() as OfferValues, timeZone);
  const venueRecord = useVenueRecord(offer.venueId).data;
  const hasValidDates = Date.parse(offer.startsAt) < Date.parse(offer.endsAt);
  const validity = hasValidDates ? formatOfferValidity(offer, timeZone) : undefined;
  const hasEnded = Date.parse(offer.endsAt) <= now.getTime();

  return (
    <Section title="Preview" description="The card in the app’s Offers tab.">
      <OfferCard offer={offer} venue={venueRecord?.data} />
      {validity && !venueRecord?.isDeleted && (
        <Alert role="note" severity={hasEnded ? 'warning' : 'info'}>
          {hasEnded
            ? `This offer ended on ${validity.until}, so the app doesn’t show it.`
            : `While published, it shows from ${validity.from} until ${validity.until}.`}
        </Alert>
      )}
    </Section>
  );
}
