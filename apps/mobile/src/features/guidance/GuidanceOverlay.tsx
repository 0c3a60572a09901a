import { useEffect } from 'react';

import { useBackHandler } from '../../hooks/app/useBackHandler.ts';
import { useGuidanceSheet } from '../../hooks/driving/useGuidanceSheet.ts';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { ParkingSheet } from '../parking/ParkingSheet.tsx';
import { ArrivalSummary } from './ArrivalSummary.tsx';
import { AutomaticRecenter } from './camera/AutomaticRecenter.tsx';
import { FollowingCamera } from './camera/FollowingCamera.tsx';
import { OverviewCamera } from './camera/OverviewCamera.tsx';
import { useCameraMode } from './camera/useCameraMode.ts';
import { EndDriveDialog } from './EndDriveDialog.tsx';
import { GuidanceControls } from './GuidanceControls.tsx';
import { GuidanceLayout } from './GuidanceLayout.tsx';
import { GuidanceStatusNotice } from './GuidanceStatusNotice.tsx';
import { ManeuverPanel } from './ManeuverPanel.tsx';
import { RoadWarning } from './RoadWarning.tsx';
import { TripMenuSheet } from './menu/TripMenuSheet.tsx';
import { TripSummaryBar } from './TripSummaryBar.tsx';

/** Brings the parking pins of the neighbouring streets into view. */
const PARKING_MAX_ZOOM = 15.8;

/** Reads nothing that changes with a fix; the parts that do subscribe to it themselves. */
export function GuidanceOverlay() {
  const hasArrived = useSessionState() === 'arrived';
  const { endGuidance } = useGuidanceActions();
  const { cameraMode, recenterCamera, showOverview } = useCameraMode(hasArrived);
  const { sheet, openSheet, closeSheet } = useGuidanceSheet();
  const openParking = () => openSheet('parking');
  const confirmEnd = () => openSheet('end');

  useBackHandler(hasArrived ? endGuidance : confirmEnd);
  useEffect(() => closeSheet, [closeSheet]);

  return (
    <>
      {cameraMode === 'following' && (
        <FollowingCamera maxZoom={sheet === 'parking' ? PARKING_MAX_ZOOM : undefined} />
      )}
      {cameraMode === 'overview' && <OverviewCamera hasArrived={hasArrived} />}
      {cameraMode === 'manual' && <AutomaticRecenter onRecenter={recenterCamera} />}
      <GuidanceLayout
        topPanel={<ManeuverPanel />}
        warning={!hasArrived && <RoadWarning />}
        notice={<GuidanceStatusNotice />}
        controls={
          !hasArrived &&
          !sheet && (
            <GuidanceControls
              cameraMode={cameraMode}
              onRecenter={recenterCamera}
              onShowOverview={showOverview}
              onOpenParking={openParking}
            />
          )
        }
        bottomPanel={
          hasArrived ? (
            !sheet && <ArrivalSummary onOpenParking={openParking} onDone={endGuidance} />
          ) : (
            <TripSummaryBar onOpenMenu={() => openSheet('menu')} onEnd={confirmEnd} />
          )
        }
      />
      {sheet === 'parking' && <ParkingSheet onClose={closeSheet} />}
      {sheet === 'menu' && <TripMenuSheet onClose={closeSheet} />}
      {sheet === 'end' && <EndDriveDialog onConfirm={endGuidance} onCancel={closeSheet} />}
    </>
  );
}
