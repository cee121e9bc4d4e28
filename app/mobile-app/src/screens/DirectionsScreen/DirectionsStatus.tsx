import type { ReactElement } from 'react';
import { MAX_TRUSTED_ACCURACY_METERS, type Venue } from '@rambla/core';
import { LocationNotice } from '@/components/location/LocationNotice';
import { Banner, Skeleton, SkeletonGroup } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import type { UserLocation } from '@/hooks/useLocation';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { commonStrings } from '@/i18n/common.strings';
import { directionsStrings as strings } from '@/i18n/directions.strings';
import { locationStrings } from '@/i18n/location.strings';
import type { Directions } from './useDirections';
import { WalkSummary } from './WalkSummary';

interface DirectionsStatusProps {
  directions: Directions;
  location: UserLocation;
  venue?: Venue;
}

/** The top of the panel: the walk's figures, or the reason why there is no walk. */
export function DirectionsStatus({
  directions,
  location,
  venue,
}: Readonly<DirectionsStatusProps>): ReactElement {
  const { city } = useServices();
  useVoiceOverAnnouncement(directions.status === 'arrived' ? strings.arrivedTitle : undefined);
  switch (directions.status) {
    case 'loading':
      return (
        <SkeletonGroup>
          <Skeleton width="60%" height={34} />
        </SkeletonGroup>
      );
    case 'noPosition':
      return <LocationNotice location={location} purpose="directions" />;
    case 'outsideMap':
      return (
        <Banner
          icon="travel-explore"
          title={strings.getOutsideMapTitle(city.name)}
          message={strings.outsideMapMessage}
        />
      );
    case 'noRoute':
      return (
        <Banner
          icon="wrong-location"
          title={strings.noRouteTitle}
          message={strings.noRouteMessage}
        />
      );
    case 'graphFailed':
      return (
        <Banner
          icon="error-outline"
          tone="closed"
          title={strings.graphFailedTitle}
          message={strings.graphFailedMessage}
          action={{ label: commonStrings.retry, onPress: directions.retry }}
        />
      );
    case 'arrived':
      return (
        <Banner
          icon="check-circle"
          tone="open"
          title={strings.arrivedTitle}
          message={strings.arrivedMessage}
        />
      );
    case 'walking':
      return (
        <>
          <WalkSummary
            remainingMeters={directions.progress.remainingMeters}
            hasStairs={directions.route.hasStairs}
            venue={venue}
          />
          {!location.trustedFix &&
            (location.fix?.accuracyMeters ?? 0) > MAX_TRUSTED_ACCURACY_METERS && (
              <Banner
                icon="gps-not-fixed"
                title={strings.weakSignalTitle}
                message={locationStrings.weakSignal}
              />
            )}
        </>
      );
  }
}
