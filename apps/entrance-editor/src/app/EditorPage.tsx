import { useQuery, useQueryClient } from '@tanstack/react-query';
import { BUILDINGS_MIN_ZOOM, MAX_TILE_ZOOM, type Place, type Point } from '@virage/contracts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchTileMetadata } from '../api/endpoints.ts';
import { EmptyState } from '../components/EmptyState.tsx';
import { Icon } from '../components/Icon.tsx';
import { SiteHeader } from '../components/SiteHeader.tsx';
import { AccountBar } from '../features/account/AccountBar.tsx';
import { SignInDialog } from '../features/account/SignInDialog.tsx';
import { useSession } from '../features/account/useSession.ts';
import { BuildingEditor } from '../features/building/BuildingEditor.tsx';
import { EditStatus } from '../features/building/EditStatus.tsx';
import { useBuildings } from '../features/building/useBuildings.ts';
import { useBuildingSelection } from '../features/building/useBuildingSelection.ts';
import { useEntranceEdits } from '../features/building/useEntranceEdits.ts';
import { BuildingLayers } from '../features/map/BuildingLayers.tsx';
import { MapCanvas, type Viewport } from '../features/map/MapCanvas.tsx';
import { MapMarker } from '../features/map/MapMarker.tsx';
import { MapNotice } from '../features/map/MapNotice.tsx';
import { useMapEvent } from '../features/map/useMapEvent.ts';
import { PlaceSearch } from '../features/search/PlaceSearch.tsx';

const BUILDING_ZOOM = 17.5;
const AREA_ZOOMS: Partial<Record<Place['category'], number>> = {
  settlement: 13,
  district: 15,
  street: 17,
};

export function EditorPage() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [map, setMap] = useState<MapLibreMap>();
  const [viewport, setViewport] = useState<Viewport>();
  const [isSignInOpen, setIsSignInOpen] = useState(false);
  const [placementBuildingId, setPlacementBuildingId] = useState<string>();
  const metadata = useQuery({
    queryKey: ['tileMetadata'],
    queryFn: fetchTileMetadata,
    staleTime: Infinity,
  });
  const [foundPoint, setFoundPoint] = useState<Point>();
  const session = useSession();
  const { buildings, error, replaceBuilding } = useBuildings(viewport);
  const { selectedBuilding, selectBuilding, selectBuildingAt } = useBuildingSelection(buildings);
  const edits = useEntranceEdits(session, (building, undonePoint) => {
    replaceBuilding(building);
    if (undonePoint || building.id === selectedBuilding?.id) selectBuilding(building);
    if (undonePoint && !map?.getBounds().contains(undonePoint)) map?.panTo(undonePoint);
  });

  const isPlacing = placementBuildingId !== undefined;
  if (isPlacing && (!session.canEdit || placementBuildingId !== selectedBuilding?.id))
    setPlacementBuildingId(undefined);

  useMapEvent(map, 'click', (point) => {
    if (isPlacing || !map || map.getZoom() < MAX_TILE_ZOOM) return;
    if (map.getZoom() < BUILDINGS_MIN_ZOOM) map.easeTo({ center: point, zoom: BUILDING_ZOOM });
    selectBuildingAt(point);
  });

  function showPlace({ category, lat, lng }: Place): void {
    const areaZoom = AREA_ZOOMS[category];
    map?.jumpTo({ center: { lat, lng }, zoom: areaZoom ?? BUILDING_ZOOM });
    setFoundPoint({ lat, lng });
    if (areaZoom) selectBuilding(undefined);
    else selectBuildingAt({ lat, lng });
  }

  return (
    <div className="editor">
      <div className="side-panel">
        <SiteHeader>
          <PlaceSearch near={viewport?.center} onSelect={showPlace} />
        </SiteHeader>
        <main>
          {map && selectedBuilding ? (
            <BuildingEditor
              key={selectedBuilding.id}
              map={map}
              building={selectedBuilding}
              canEdit={session.canEdit}
              isPlacing={isPlacing}
              onPlacingChange={(shouldPlace) =>
                setPlacementBuildingId(shouldPlace ? selectedBuilding.id : undefined)
              }
              onSignIn={session.token ? undefined : () => setIsSignInOpen(true)}
              onChange={edits.applyChange}
              onClose={() => selectBuilding(undefined)}
            />
          ) : (
            <EmptyState
              icon="building"
              title={t('editor.intro.title')}
              message={t('editor.intro.message')}
            />
          )}
        </main>
        <AccountBar session={session} onSignIn={() => setIsSignInOpen(true)} />
      </div>
      <div className="map-area">
        {metadata.isFetched && (
          <MapCanvas
            defaultCenter={metadata.data?.center}
            onLoad={setMap}
            onViewportChange={setViewport}
          />
        )}
        {map && viewport && (
          <>
            <BuildingLayers map={map} buildings={buildings} selectedId={selectedBuilding?.id} />
            {foundPoint && !selectedBuilding && (
              <MapMarker map={map} point={foundPoint}>
                <span className="map-marker passive-marker">
                  <Icon name="place" />
                </span>
              </MapMarker>
            )}
            <MapNotice
              map={map}
              zoom={viewport.zoom}
              error={metadata.error ?? error}
              onRetry={() => void queryClient.refetchQueries({ type: 'active' })}
            />
          </>
        )}
        <EditStatus edits={edits} />
      </div>
      {isSignInOpen && (
        <SignInDialog onSignIn={session.signIn} onClose={() => setIsSignInOpen(false)} />
      )}
    </div>
  );
}
