import {
  Children,
  isValidElement,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useMapEvents } from 'react-leaflet';
import Supercluster from 'supercluster';
import type { MapClustering, MarkerProps } from '@/services/map.types';

type MarkerElement = ReactElement<MarkerProps>;

function isMarkerElement(child: ReactNode): child is MarkerElement {
  return isValidElement<Partial<MarkerProps>>(child) && child.props.coordinate !== undefined;
}

interface BrowserClustersProps {
  clustering: MapClustering;
  children: ReactNode;
}

/** Clusters with the index and the options that react-native-map-clustering uses. */
export function BrowserClusters({
  clustering: { radius, renderCluster },
  children,
}: Readonly<BrowserClustersProps>): ReactElement {
  const [, setMoveCount] = useState(0);
  const map = useMapEvents({ moveend: () => setMoveCount((count) => count + 1) });

  const { index, otherChildren } = useMemo(() => {
    const elements = Children.toArray(children);
    const points = elements.filter(isMarkerElement).map((element) => {
      const { latitude, longitude } = element.props.coordinate;
      const geometry = { type: 'Point' as const, coordinates: [longitude, latitude] };
      return { type: 'Feature' as const, geometry, properties: { element } };
    });
    const options = { radius, extent: 256, maxZoom: 20 };
    return {
      index: new Supercluster<{ element: MarkerElement }, object>(options).load(points),
      otherChildren: elements.filter((element) => !isMarkerElement(element)),
    };
  }, [children, radius]);

  const bounds = map.getBounds().pad(0.25);
  const features = index.getClusters(
    [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    Math.floor(map.getZoom()),
  );
  return (
    <>
      {otherChildren}
      {features.map(({ properties, geometry }) => {
        if ('element' in properties) return properties.element;
        const [longitude = 0, latitude = 0] = geometry.coordinates;
        const leaves = index.getLeaves(properties.cluster_id, Infinity);
        const markerIds = leaves.map((leaf) => leaf.properties.element.props.identifier ?? '');
        return renderCluster({ coordinate: { latitude, longitude }, markerIds });
      })}
    </>
  );
}
