import { AlongRoutePins } from '../along-route/AlongRoutePins.tsx';
import { LinkedPlacePin } from '../links/LinkedPlacePin.tsx';
import { ParkingPins } from '../parking/ParkingPins.tsx';
import { ActiveRouteLayer } from './map/ActiveRouteLayer.tsx';
import { DangerZonePins } from './map/DangerZonePins.tsx';
import { DirectPathLayer } from './map/DirectPathLayer.tsx';
import { TripPins } from './map/TripPins.tsx';
import { VehicleMarker } from './map/VehicleMarker.tsx';

export function GuidanceLayers() {
  return (
    <>
      <ActiveRouteLayer />
      <DirectPathLayer />
      <DangerZonePins />
      <ParkingPins />
      <AlongRoutePins />
      <LinkedPlacePin />
      <TripPins />
      <VehicleMarker />
    </>
  );
}
