import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import type { UserLocation } from '@/hooks/useLocation';
import { locationStrings } from '@/i18n/location.strings';
import { describeLocation } from './describeLocation';

export type LocationPurpose = keyof typeof locationStrings.purposes;

/** These show a list, which a banner that leaves on the first fix would shift. */
const LIST_PURPOSES: readonly LocationPurpose[] = ['distances', 'offers', 'trail'];

interface LocationNoticeProps {
  location: UserLocation;
  purpose: LocationPurpose;
}

/** The banner for each location state. It renders nothing while there is a precise position. */
export function LocationNotice({
  location,
  purpose,
}: Readonly<LocationNoticeProps>): ReactElement | null {
  const cityName = useServices().city.name;
  const description = describeLocation(location, {
    ...locationStrings.purposes[purpose],
    cityName,
  });
  if (!description) return null;
  if (location.status === 'searching' && LIST_PURPOSES.includes(purpose)) return null;

  const { message } = description;
  return (
    <Banner
      {...description}
      message={purpose === 'trail' ? `${message} ${locationStrings.manualCheckIn}` : message}
      testID="location-notice"
    />
  );
}
