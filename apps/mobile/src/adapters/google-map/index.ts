import type { MapComponents } from '../../ports/map.ts';
import { GoogleMapMarker } from './GoogleMapMarker.tsx';
import { GoogleMapPolyline } from './GoogleMapPolyline.tsx';
import { GoogleMapView } from './GoogleMapView.tsx';

export const googleMapComponents: MapComponents = {
  MapView: GoogleMapView,
  MapPolyline: GoogleMapPolyline,
  MapMarker: GoogleMapMarker,
};
