import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Polyline, useMap } from 'react-leaflet';
import { Image } from 'react-native';
import { DivIcon, Marker } from 'leaflet';
import type { MarkerProps, PolylineProps } from '@/services/map.types';

export function BrowserMarker({
  coordinate: { latitude, longitude },
  image,
  zIndex = 0,
  onPress,
  children,
  testID,
}: Readonly<MarkerProps>): ReactElement {
  const map = useMap();
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() => {
    const icon = new DivIcon({ html: container, iconSize: [0, 0], className: '' });
    return new Marker([latitude, longitude], { icon, keyboard: false });
  });

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([latitude, longitude]).setZIndexOffset(zIndex * 1000);
    // A listener of its own stops Leaflet from passing the click on to the map.
    marker.off('click').on('click', () => undefined);
  }, [marker, latitude, longitude, zIndex]);

  return createPortal(
    <div
      data-testid={testID}
      onClick={() => onPress?.()}
      style={{ position: 'absolute', display: 'flex', transform: 'translate(-50%, -50%)' }}
    >
      {image === undefined ? children : <Image source={image} accessibilityLabel="" />}
    </div>,
    container,
  );
}

export function BrowserPolyline({
  coordinates,
  color,
  width,
  isDashed,
  zIndex,
}: Readonly<PolylineProps>): ReactElement {
  const map = useMap();
  const paneName = `lines-${zIndex}`;
  const pane = map.getPane(paneName) ?? map.createPane(paneName, map.getPane('overlayPane'));
  pane.style.zIndex = String(zIndex);
  return (
    <Polyline
      pane={paneName}
      interactive={false}
      positions={coordinates.map(({ latitude, longitude }) => [latitude, longitude])}
      pathOptions={{ color, weight: width, dashArray: isDashed ? '1 8' : undefined }}
    />
  );
}
