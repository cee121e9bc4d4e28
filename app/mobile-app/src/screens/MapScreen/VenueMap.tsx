import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Venue } from '@rambla/core';
import { getZoomToFit, toLatLng, type CameraTarget } from '@/components/map/camera';
import { CityMap } from '@/components/map/CityMap';
import { useServices } from '@/hooks/useAppContext';
import { countOpenVenues, type MapVenue } from '@/hooks/useMapVenues';
import type { MapClustering } from '@/services/map.types';
import { useScheme } from '@/theme';
import { ClusterMarker } from './ClusterMarker';
import { MapOverlays } from './MapOverlays';
import { markerImages } from './markerImages';

const CLUSTER_RADIUS = 44;
const NO_VENUES: readonly MapVenue[] = [];

interface VenueMapProps {
  mapVenues: readonly MapVenue[];
  target: CameraTarget;
  creditInset: number;
  onVenuePress: (venue: Venue) => void;
  onClusterPress: (venues: Venue[]) => void;
  onMapPress: () => void;
}

/** Every callback must be stable, or each render rebuilds the cluster index. */
export const VenueMap = memo(function VenueMap({
  mapVenues: latestMapVenues,
  target,
  creditInset,
  onVenuePress,
  onClusterPress,
  onMapPress,
}: Readonly<VenueMapProps>): ReactElement {
  // The screen's first frame and a filter chip don't wait for a marker per venue to be created.
  const mapVenues = useDeferredValue(latestMapVenues, NO_VENUES);
  const { city, map } = useServices();
  const { Marker } = map;
  const minZoom = getZoomToFit(city.bounds, useWindowDimensions());
  const images = markerImages[useScheme()];

  const markers = useMemo(
    () => [
      <MapOverlays key="overlays" />,
      ...mapVenues.map(({ venue, status }) => (
        <Marker
          key={`${venue.id}-${status}`}
          identifier={venue.id}
          coordinate={toLatLng(venue)}
          image={images[status]}
          zIndex={1}
          onPress={() => onVenuePress(venue)}
          testID={`venue-marker-${venue.id}`}
        />
      )),
    ],
    [Marker, mapVenues, images, onVenuePress],
  );

  const clustering = useMemo<MapClustering>(() => {
    const mapVenuesById = new Map(mapVenues.map((mapVenue) => [mapVenue.venue.id, mapVenue]));
    return {
      radius: CLUSTER_RADIUS,
      renderCluster({ coordinate, markerIds }) {
        const members = markerIds.flatMap((id) => mapVenuesById.get(id) ?? []);
        const openCount = countOpenVenues(members);
        return (
          <ClusterMarker
            key={`${markerIds[0]}-${markerIds.length}-${openCount}`}
            coordinate={coordinate}
            venueCount={markerIds.length}
            openCount={openCount}
            onPress={() => onClusterPress(members.map(({ venue }) => venue))}
          />
        );
      },
    };
  }, [mapVenues, onClusterPress]);

  return (
    <CityMap
      target={target}
      minZoom={minZoom}
      clustering={clustering}
      creditInset={creditInset}
      onPress={onMapPress}
    >
      {markers}
    </CityMap>
  );
});
