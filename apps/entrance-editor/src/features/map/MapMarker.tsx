import type { Point } from '@virage/contracts';
import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

interface MapMarkerProps {
  map: MapLibreMap;
  point: Point;
  /** Makes the marker draggable. */
  dragging?: { constrainPoint: (point: Point) => Point; onEnd: (point: Point) => void };
  children: ReactNode;
}

export function MapMarker({ map, point: { lat, lng }, dragging, children }: MapMarkerProps) {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    // Without a role of its own, MapLibre makes the element a button named "Map marker".
    element.setAttribute('role', 'presentation');
    return new Marker({ element }).setLngLat({ lat, lng });
  });
  const isDraggable = dragging !== undefined;

  const handleDrag = useEffectEvent(
    () => dragging && marker.setLngLat(dragging.constrainPoint(marker.getLngLat())),
  );
  const handleDragEnd = useEffectEvent(() => dragging?.onEnd(marker.getLngLat()));

  useEffect(() => {
    marker.addTo(map);
    const subscriptions = [marker.on('drag', handleDrag), marker.on('dragend', handleDragEnd)];
    return () => {
      for (const subscription of subscriptions) subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  useLayoutEffect(() => void marker.setLngLat({ lat, lng }), [marker, lat, lng]);
  useEffect(() => void marker.setDraggable(isDraggable), [marker, isDraggable]);

  return createPortal(children, marker.getElement());
}
