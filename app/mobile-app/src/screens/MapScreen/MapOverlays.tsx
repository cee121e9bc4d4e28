import { createContext, useContext, type ReactElement } from 'react';
import type { Coordinates } from '@rambla/core';
import { toLatLng } from '@/components/map/camera';
import { UserMarker } from '@/components/map/UserMarker';
import { useServices } from '@/hooks/useAppContext';
import type { MapVenue } from '@/hooks/useMapVenues';
import { useScheme } from '@/theme';
import { selectedMarkerImages } from './markerImages';

interface MapOverlayState {
  userPosition: Coordinates | null;
  selection: MapVenue | undefined;
}

/** Passed by context: a changed child of the map would rebuild the cluster index. */
export const MapOverlayContext = createContext<MapOverlayState>({
  userPosition: null,
  selection: undefined,
});

/** The markers that are never clustered. */
export function MapOverlays(): ReactElement {
  const { Marker } = useServices().map;
  const { userPosition, selection } = useContext(MapOverlayContext);
  const images = selectedMarkerImages[useScheme()];
  return (
    <>
      {userPosition && <UserMarker position={userPosition} />}
      {selection && (
        <Marker
          key={`${selection.venue.id}-${selection.status}`}
          coordinate={toLatLng(selection.venue)}
          image={images[selection.status]}
          zIndex={3}
          testID="selected-marker"
        />
      )}
    </>
  );
}
