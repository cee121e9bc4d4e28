import AddIcon from '@mui/icons-material/AddRounded';
import { Button, Link, Stack } from '@mui/material';
import { getOfferState, type OfferListItem } from '@rambla/core';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { getRecordPath, useRecordList } from '../../../api/records';
import { Section } from '../../../components/Section';
import { useNow } from '../../../hooks/useNow';
import { OfferStateChip } from '../../offers/OfferStateChip';

const rowStyle = {
  alignItems: 'center',
  justifyContent: 'space-between',
  flexWrap: 'wrap',
  gap: 1,
  p: 1.5,
  borderRadius: 1,
  bgcolor: 'background.paper',
};

export function OffersSection({ venueId }: Readonly<{ venueId: string }>): ReactElement {
  const now = useNow();
  const { data, error } = useRecordList<OfferListItem>('offers');
  const offers = data?.filter((offer) => offer.data.venueId === venueId) ?? [];
  const emptyDescription = data ? 'This venue has no offers.' : (error?.message ?? 'Loading…');

  return (
    <Section
      title="Offers"
      description={offers.length === 0 && emptyDescription}
      action={
        <Button
          size="small"
          variant="outlined"
          component={RouterLink}
          to="/offers/new"
          state={{ venueId }}
          startIcon={<AddIcon />}
        >
          Add offer
        </Button>
      }
    >
      {offers.length > 0 && (
        <Stack component="ul" sx={{ gap: 1, m: 0, p: 0 }}>
          {offers.map((offer) => (
            <Stack key={offer.id} component="li" direction="row" sx={rowStyle}>
              <Link
                component={RouterLink}
                to={getRecordPath('offers', offer.id)}
                state={{ venueId }}
              >
                {offer.data.title}
              </Link>
              <OfferStateChip state={getOfferState(offer, now)} />
            </Stack>
          ))}
        </Stack>
      )}
    </Section>
  );
}
