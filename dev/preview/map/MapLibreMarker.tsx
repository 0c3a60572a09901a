import type { MapMarkerProps } from '@virage/mobile/src/ports/map.ts';
import { Marker } from 'maplibre-gl';
import { use, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { MountedMapContext } from './mounted-map.ts';

export function MapLibreMarker({
  point: { lat, lng },
  zIndex,
  accessibilityLabel,
  headingDeg,
  onPress,
  children,
}: MapMarkerProps) {
  const { map } = use(MountedMapContext);
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div'), subpixelPositioning: true }).setLngLat([
      lng,
      lat,
    ]),
  );

  useLayoutEffect(() => {
    const element = marker.addTo(map).getElement();
    for (const attribute of ['role', 'aria-label']) element.removeAttribute(attribute);
    return () => void marker.remove();
  }, [map, marker]);

  useLayoutEffect(() => {
    const alignment = headingDeg === undefined ? 'viewport' : 'map';
    marker
      .setLngLat([lng, lat])
      .setRotation(headingDeg ?? 0)
      .setRotationAlignment(alignment)
      .setPitchAlignment(alignment);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, lat, lng, headingDeg, zIndex]);

  return createPortal(
    onPress ? (
      <button className="map-marker" aria-label={accessibilityLabel} onClick={onPress}>
        {children}
      </button>
    ) : (
      <div className="map-marker" role="img" aria-label={accessibilityLabel}>
        {children}
      </div>
    ),
    marker.getElement(),
  );
}
