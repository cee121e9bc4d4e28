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

export const RowArtwork = memo(function RowArtwork({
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

export function DeferredRowArtwork({
  venue,
  size,
  hasOffer,
}: Readonly<RowArtworkProps>): ReactElement {
  const deferredVenue = useDeferredValue(venue);
  const deferredHasOffer = useDeferredValue(hasOffer);
  return <RowArtwork venue={deferredVenue} size={size} hasOffer={deferredHasOffer} />;
}
