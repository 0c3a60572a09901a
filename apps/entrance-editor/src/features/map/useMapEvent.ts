import type { Point } from '@virage/contracts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

export function useMapEvent(
  map: MapLibreMap | undefined,
  type: 'click' | 'mousemove',
  listener: (point: Point) => void,
): void {
  const handlePoint = useEffectEvent(({ lat, lng }: Point) => listener({ lat, lng }));

  useEffect(() => {
    if (!map) return;
    // For keyboard users, the arrow keys pan the map and Enter acts on its centre.
    const handleKey = ({ key }: KeyboardEvent) => key === 'Enter' && handlePoint(map.getCenter());
    const subscription = map.on(type, ({ lngLat }) => handlePoint(lngLat));
    const canvas = map.getCanvas();
    canvas.addEventListener('keydown', handleKey);
    return () => {
      subscription.unsubscribe();
      canvas.removeEventListener('keydown', handleKey);
    };
  }, [map, type]);
}
