import { MapCanvas } from '../features/map/MapCanvas.tsx';

export function MapScreen() {
  return <MapCanvas>{null}</MapCanvas>;
}
