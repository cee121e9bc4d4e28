import { memo, type ReactElement } from 'react';
import type { Coordinates } from '@rambla/core';
import { useServices } from '@/hooks/useAppContext';
import userImage from '../../../assets/markers/user.png';
import { toLatLng } from './camera';

/** Below venue markers and pins, so that it never takes their taps. */
const Z_INDEX = 0;

export const UserMarker = memo(function UserMarker({
  position,
}: Readonly<{ position: Coordinates }>): ReactElement {
  const { Marker } = useServices().map;
  return (
    <Marker
      coordinate={toLatLng(position)}
      image={userImage}
      zIndex={Z_INDEX}
      testID="user-marker"
    />
  );
});
