import type { Venue } from '@rambla/core';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { formatStreetAddress, formatThreeWordAddress, venueStrings } from '@/i18n/venue.strings';
import { LINK_PREFIX } from '@/navigation/linking';

interface VenueSharing {
  shareVenue(): void;
  copyThreeWordAddress(words: string): void;
}

export function useVenueSharing(venue: Venue): VenueSharing {
  const { sharing, city } = useServices();
  const showToast = useToast();
  return {
    shareVenue() {
      const lines = [
        venue.name,
        `${formatStreetAddress(venue)}, ${city.name}`,
        venue.threeWordAddress && formatThreeWordAddress(venue.threeWordAddress),
        `${LINK_PREFIX}venues/${encodeURIComponent(venue.id)}`,
      ];
      sharing
        .shareText(lines.filter(Boolean).join('\n'))
        .catch(() => showToast({ message: venueStrings.shareFailed }));
    },

    copyThreeWordAddress(words) {
      sharing.copyText(formatThreeWordAddress(words)).then(
        () => showToast({ message: venueStrings.threeWordCopied }),
        () => showToast({ message: venueStrings.copyFailed }),
      );
    },
  };
}
