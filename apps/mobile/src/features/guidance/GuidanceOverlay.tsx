import { useEffect } from 'react';

import { useBackHandler } from '../../hooks/app/useBackHandler.ts';
import { useGuidanceSheet } from '../../hooks/driving/useGuidanceSheet.ts';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { useIsIncidentSheetOpen } from '../../hooks/incidents/useMapIncidents.ts';
import { useTripPlanning } from '../../hooks/trip/useTripPlanning.ts';
import { LinkedPlaceSheet } from '../links/LinkedPlaceSheet.tsx';
import { ParkingSheet } from '../parking/ParkingSheet.tsx';
import { ArrivalSummary } from './ArrivalSummary.tsx';
import { AutomaticRecenter } from './camera/AutomaticRecenter.tsx';
import { FollowingCamera } from './camera/FollowingCamera.tsx';
import { OverviewCamera } from './camera/OverviewCamera.tsx';
import { PlacesCamera } from './camera/PlacesCamera.tsx';
import { useCameraMode } from './camera/useCameraMode.ts';
import { EndDriveSheet } from './EndDriveSheet.tsx';
import { GuidanceControls } from './GuidanceControls.tsx';
import { GuidanceLayout } from './GuidanceLayout.tsx';
import { TripMenuSheet } from './menu/TripMenuSheet.tsx';
import { TripSummaryBar } from './TripSummaryBar.tsx';

/** Brings the parking pins of the neighbouring streets into view. */
const PARKING_MAX_ZOOM = 15.8;

const SHEETS = { parking: ParkingSheet, menu: TripMenuSheet, end: EndDriveSheet };

/** Reads nothing that changes with a fix; the parts that do subscribe to it themselves. */
export function GuidanceOverlay() {
  const hasArrived = useSessionState() === 'arrived';
  const { endGuidance } = useGuidanceActions();
  const { sheet, category, openSheet, closeSheet } = useGuidanceSheet();
  const { selection } = useTripPlanning();
  const isIncidentSheetOpen = useIsIncidentSheetOpen();
  const isSheetOpen = !!sheet || !!selection || isIncidentSheetOpen;
  const isShowingPlaces = !!category || !!selection;
  const { cameraMode, recenterCamera, showOverview } = useCameraMode(hasArrived || isShowingPlaces);
  const openParking = () => openSheet('parking');
  const confirmEnd = () => openSheet('end');

  useBackHandler(() => {
    if (hasArrived) endGuidance();
    else if (cameraMode === 'following') confirmEnd();
    else recenterCamera();
  }, !isSheetOpen);
  useEffect(() => closeSheet, [closeSheet]);
  useEffect(() => {
    if (hasArrived && sheet && sheet !== 'parking') closeSheet();
  }, [hasArrived, sheet, closeSheet]);

  function renderSheet() {
    if (isIncidentSheetOpen) return null;
    if (selection) return <LinkedPlaceSheet selection={selection} />;
    const Sheet = sheet && SHEETS[sheet];
    return Sheet && <Sheet onClose={closeSheet} />;
  }

  function renderCamera() {
    if (cameraMode === 'following')
      return <FollowingCamera maxZoom={sheet === 'parking' ? PARKING_MAX_ZOOM : undefined} />;
    if (cameraMode === 'manual') return <AutomaticRecenter onRecenter={recenterCamera} />;
    if (isShowingPlaces) return <PlacesCamera selection={selection} />;
    return <OverviewCamera hasArrived={hasArrived} hasControls={!hasArrived && !isSheetOpen} />;
  }

  return (
    <>
      {renderCamera()}
      <GuidanceLayout
        hasArrived={hasArrived}
        isSheetOpen={isSheetOpen}
        controls={
          <GuidanceControls
            cameraMode={cameraMode}
            onRecenter={recenterCamera}
            onShowOverview={showOverview}
            onOpenParking={openParking}
          />
        }
        bottomPanel={
          hasArrived ? (
            <ArrivalSummary onOpenParking={openParking} onDone={endGuidance} />
          ) : (
            <TripSummaryBar onOpenMenu={() => openSheet('menu')} onEnd={confirmEnd} />
          )
        }
      />
      {renderSheet()}
    </>
  );
}
