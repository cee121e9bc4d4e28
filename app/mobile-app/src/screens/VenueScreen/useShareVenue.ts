import { formatStreetAddress, type Venue } from '@rambla/core';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { formatThreeWordAddress, venueStrings } from '@/i18n/venue.strings';

/** The text includes the address, so that it is useful to someone without the app. */
export function useShareVenue(venue: Venue): () => void {
  const { sharing, linking, city } = useServices();
  const showToast = useToast();
  return () => {
    const lines = [
      venue.name,
      `${formatStreetAddress(venue)}, ${city.name}`,
      venue.threeWordAddress && formatThreeWordAddress(venue.threeWordAddress),
      `${linking.prefix}venues/${encodeURIComponent(venue.id)}`,
    ];
    sharing
      .shareText(lines.filter(Boolean).join('\n'))
      .catch(() => showToast({ message: venueStrings.shareFailed }));
  };
}
