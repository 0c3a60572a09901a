import { VehicleMarker } from '../guidance/map/VehicleMarker.tsx';

export function FreeDriveLayers() {
  return <VehicleMarker />;
}
