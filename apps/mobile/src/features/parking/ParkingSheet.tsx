import { RADIUS } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { useTrip } from '../../hooks/guidance/useTrip.ts';
import { useParkingActions } from '../../hooks/parking/useParkingActions.ts';
import { useParkingSpots } from '../../hooks/parking/useParkingSpots.ts';
import { hasErrorCode } from '../../lib/api-error.ts';
import { DrivingSheet } from '../guidance/DrivingSheet.tsx';
import { ParkingSpotRow } from './ParkingSpotRow.tsx';

/** Leaves room for the car and the pins between the sheet and the manoeuvre panel. */
const MAX_HEIGHT_FRACTION = 0.5;

export function ParkingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: spots, error, refetch } = useParkingSpots();
  const { driveToSpot, isRoutingToSpot, loopMutation } = useParkingActions();
  const selectedPlaceId = useTrip()?.parkingTarget?.placeId;
  const loopError = loopMutation.error;
  const isLoopMissing = hasErrorCode(loopError, 'ROUTE_NOT_FOUND');
  const nextSpot = isLoopMissing && spots?.find(({ placeId }) => placeId !== selectedPlaceId);

  function renderLoopError() {
    if (!isLoopMissing)
      return (
        <Notice tone="error" icon="alert-circle-outline" message={getErrorMessage(loopError)} />
      );
    if (!nextSpot) return <Notice message={t('parking.noLoop')} />;
    const name = nextSpot.name ?? t('parking.unnamed');
    return <Notice message={t('parking.noLoopWithNextSpot', { name })} />;
  }

  function renderSpots() {
    if (!spots && error)
      return (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          actionLabel={t('common.retry')}
          onAction={() => void refetch()}
        />
      );
    if (!spots || isRoutingToSpot) return <LoadingPlaceholder rowCount={2} />;
    if (spots.length === 0)
      return <Notice tone="neutral" icon="parking" message={t('parking.empty')} />;
    return (
      <>
        <ConnectivityNotice />
        <DividedRows>
          {spots.map((spot) => (
            <ParkingSpotRow
              key={spot.placeId}
              spot={spot}
              isSelected={spot.placeId === selectedPlaceId}
              onPress={() => driveToSpot(spot)}
            />
          ))}
        </DividedRows>
      </>
    );
  }

  return (
    <DrivingSheet
      title={t('parking.title')}
      maxHeightFraction={MAX_HEIGHT_FRACTION}
      onClose={onClose}
      footer={
        <Button
          label={t(nextSpot ? 'parking.driveToNextSpot' : 'parking.tooTight')}
          icon={nextSpot ? 'navigate' : 'sync-outline'}
          isLoading={loopMutation.isPending}
          isDisabled={isRoutingToSpot}
          onPress={() => (nextSpot ? driveToSpot(nextSpot) : loopMutation.mutate())}
          style={styles.action}
        />
      }
    >
      {loopError && renderLoopError()}
      {renderSpots()}
    </DrivingSheet>
  );
}

const styles = StyleSheet.create({ action: { borderRadius: RADIUS.round } });
