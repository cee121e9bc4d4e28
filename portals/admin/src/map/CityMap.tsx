import 'leaflet/dist/leaflet.css';
import { Box, Typography, useMediaQuery } from '@mui/material';
import { getBounds, type Coordinates } from '@rambla/core';
import { radii } from '@rambla/tokens';
import { latLngBounds } from 'leaflet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  AttributionControl,
  MapContainer,
  TileLayer,
  useMapEvents,
  ZoomControl,
} from 'react-leaflet';
import { useCity } from '../api/city';
import { API_BASE_PATH } from '../api/client';
import { toRem } from '../theme/units';
import { roundCoordinates, toLatLngBounds } from './latLng';
import { mapStyle } from './mapStyle';

const ATTRIBUTION =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a> contributors';
const CITY_ZOOM = 15;
const STREET_ZOOM = 17;
const MAX_ZOOM = 19;
const BOUNDS_PADDING_RATIO = 0.04;

interface MapBehaviourProps {
  label: string;
  /** The map pans to this point when it changes and is out of view. */
  focusPoint: Coordinates | undefined;
  /** Brings the map into view and focuses it. */
  isAwaitingPick?: boolean;
  /** Called for a click, and with the centre for Enter. */
  onPick: (point: Coordinates) => void;
}

function MapBehaviour(props: Readonly<MapBehaviourProps>): null {
  const { label, focusPoint, isAwaitingPick, onPick } = props;
  const map = useMapEvents({
    click({ latlng, originalEvent }) {
      const isRepeatedClick = originalEvent.detail > 1;
      if (!isRepeatedClick) onPick(roundCoordinates(latlng));
    },
    keydown({ originalEvent: { key, target } }) {
      const isEnterOnMap = key === 'Enter' && target === map.getContainer();
      if (isEnterOnMap) onPick(roundCoordinates(map.getCenter()));
    },
  });
  const { lat, lng } = focusPoint ?? {};

  useEffect(() => {
    map.getContainer().role = 'application';
    map.getContainer().ariaLabel = `${label}. Arrow keys pan; Enter picks the centre.`;
  }, [map, label]);

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    if (!map.getBounds().contains([lat, lng])) map.panTo([lat, lng]);
  }, [map, lat, lng]);

  useEffect(() => {
    if (isAwaitingPick) map.getContainer().focus();
  }, [map, isAwaitingPick]);

  return null;
}

interface CityMapProps extends MapBehaviourProps {
  hint: string;
  height: string | { xs: string; lg: string };
  /** The points that the first view fits. Without any, it shows the city centre. */
  initialPoints: readonly Coordinates[];
  /** Off by default, so that the wheel scrolls the page past the map. */
  hasWheelZoom?: boolean;
  children: ReactNode;
}

const hintStyle = {
  position: 'absolute',
  zIndex: 'appBar',
  top: 10,
  left: 10,
  maxWidth: `calc(100% - 30px - ${toRem(32)})`,
  px: 1.5,
  py: 0.75,
  boxShadow: 2,
  borderRadius: `${radii.tile}px`,
  bgcolor: 'background.paper',
  pointerEvents: 'none',
};

export function CityMap(props: Readonly<CityMapProps>): ReactElement {
  const { hint, height, initialPoints, hasWheelZoom = false, children, ...behaviourProps } = props;
  const { center, bounds, tiles } = useCity();
  const scheme = useMediaQuery('(prefers-color-scheme: dark)', { noSsr: true }) ? 'dark' : 'light';
  const hasPoints = initialPoints.length > 0;

  return (
    <Box sx={{ ...mapStyle, height }}>
      <MapContainer
        bounds={toLatLngBounds(getBounds(hasPoints ? initialPoints : [center]))}
        boundsOptions={{ padding: [32, 32], maxZoom: hasPoints ? STREET_ZOOM : CITY_ZOOM }}
        maxBounds={latLngBounds(toLatLngBounds(bounds)).pad(BOUNDS_PADDING_RATIO)}
        minZoom={tiles.minZoom + 1}
        maxZoom={MAX_ZOOM}
        // The first click of a double click picks a point.
        doubleClickZoom={false}
        scrollWheelZoom={hasWheelZoom}
        zoomControl={false}
        attributionControl={false}
      >
        <TileLayer
          url={`${API_BASE_PATH}/tiles/${scheme}/{z}/{x}/{y}?v=${tiles.version}`}
          bounds={toLatLngBounds(tiles.bounds)}
          maxNativeZoom={tiles.maxZoom}
          maxZoom={MAX_ZOOM}
          attribution={ATTRIBUTION}
        />
        <ZoomControl position="topright" />
        <AttributionControl prefix={false} />
        <MapBehaviour {...behaviourProps} />
        {children}
      </MapContainer>
      <Typography variant="subtitle2" aria-live="polite" sx={hintStyle}>
        {hint}
      </Typography>
    </Box>
  );
}
