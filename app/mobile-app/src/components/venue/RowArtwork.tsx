import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Venue } from '@rambla/core';
import { OfferBadge } from './OfferBadge';
import { VenueArtwork } from './VenueArtwork';

interface RowArtworkProps {
  venue: Venue;
  size: number;
  hasOffer: boolean;
}

const BadgedArtwork = memo(function BadgedArtwork({
  venue,
  size,
  hasOffer,
}: Readonly<RowArtworkProps>): ReactElement {
  return (
    <View>
      <VenueArtwork venue={venue} size={size} />
      {hasOffer && <OfferBadge />}
    </View>
  );
});

/** When a row gets another venue, its text changes first and its artwork in a deferred render. */
export function RowArtwork({ venue, size, hasOffer }: Readonly<RowArtworkProps>): ReactElement {
  const deferredVenue = useDeferredValue(venue);
  const deferredHasOffer = useDeferredValue(hasOffer);
  return <BadgedArtwork venue={deferredVenue} size={size} hasOffer={deferredHasOffer} />;
}
