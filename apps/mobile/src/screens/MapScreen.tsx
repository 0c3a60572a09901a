import { StyleSheet, View } from 'react-native';

import { FreeDriveOverlay } from '../features/free-drive/FreeDriveOverlay.tsx';
import { GuidanceLayers } from '../features/guidance/GuidanceLayers.tsx';
import { GuidanceOverlay } from '../features/guidance/GuidanceOverlay.tsx';
import { GuidancePrompts } from '../features/guidance/GuidancePrompts.tsx';
import { VehicleMarker } from '../features/guidance/map/VehicleMarker.tsx';
import { IncidentLayer } from '../features/incidents/IncidentLayer.tsx';
import { IncidentSheets } from '../features/incidents/IncidentSheets.tsx';
import { IncomingLinkHandler } from '../features/links/IncomingLinkHandler.tsx';
import { BrowseCamera } from '../features/map/BrowseCamera.tsx';
import { BrowseOverlay } from '../features/map/BrowseOverlay.tsx';
import { MapCanvas } from '../features/map/MapCanvas.tsx';
import { PositionMarker } from '../features/map/PositionMarker.tsx';
import { LocalPlacesLayer } from '../features/place/LocalPlacesLayer.tsx';
import { PlaceCard } from '../features/place/PlaceCard.tsx';
import { PlaceLayer } from '../features/place/PlaceLayer.tsx';
import { RoutePreview } from '../features/route-preview/RoutePreview.tsx';
import { RoutePreviewLayer } from '../features/route-preview/RoutePreviewLayer.tsx';
import { CategoryLayer } from '../features/search/CategoryLayer.tsx';
import { CategoryResults } from '../features/search/CategoryResults.tsx';
import { TrafficLayer } from '../features/traffic/TrafficLayer.tsx';
import { useFreeDriveActivation, useIsFreeDriving } from '../hooks/driving/useFreeDrive.ts';
import { useMapMode } from '../hooks/map/useMapMode.ts';
import { useTripPlanning } from '../hooks/trip/useTripPlanning.ts';

export function MapScreen() {
  const mode = useMapMode();
  const { categorySearch, selection, plan } = useTripPlanning();
  useFreeDriveActivation();
  const isFreeDriving = useIsFreeDriving();
  const isDriving = isFreeDriving || mode === 'guidance';
  // A route has traffic colours of its own, which other coloured roads and pins would obscure.
  const hasRoute = mode === 'preview' || mode === 'guidance';

  return (
    <View style={styles.screen}>
      <MapCanvas>
        {!hasRoute && <TrafficLayer />}
        {!hasRoute && !isDriving && !categorySearch && <LocalPlacesLayer selection={selection} />}
        {!hasRoute && categorySearch && <CategoryLayer search={categorySearch} />}
        {mode === 'place' && selection && <PlaceLayer selection={selection} />}
        {mode === 'preview' && plan && <RoutePreviewLayer plan={plan} />}
        {mode === 'guidance' && <GuidanceLayers />}
        {isFreeDriving && <VehicleMarker />}
        {!isDriving && <PositionMarker />}
        <IncidentLayer />
      </MapCanvas>

      {mode === 'browse' && (isFreeDriving ? <FreeDriveOverlay /> : <BrowseOverlay />)}
      {mode === 'browse' && !isFreeDriving && <BrowseCamera />}
      {mode === 'category' && categorySearch && <CategoryResults search={categorySearch} />}
      {mode === 'preview' && plan && <RoutePreview plan={plan} />}
      {mode === 'guidance' && <GuidanceOverlay />}
      {mode === 'place' && selection && <PlaceCard selection={selection} />}
      <IncidentSheets />
      <GuidancePrompts />
      <IncomingLinkHandler />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
