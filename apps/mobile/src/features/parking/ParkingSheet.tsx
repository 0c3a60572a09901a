import { RADIUS } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import { ErrorMessage } from '../../components/ui/ErrorMessage.tsx';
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

  function renderLoopError(loopError: Error) {
    if (!hasErrorCode(loopError, 'ROUTE_NOT_FOUND')) {
      return (
        <Notice tone="error" icon="alert-circle-outline" message={getErrorMessage(loopError)} />
      );
    }
    const nextSpot = spots?.find(({ placeId }) => placeId !== selectedPlaceId);
    if (!nextSpot) return <Notice message={t('parking.noLoop')} />;
    return (
      <Notice
        message={t('parking.noLoopWithNextSpot', { name: nextSpot.name ?? t('parking.unnamed') })}
        actionLabel={t('parking.driveToNextSpot')}
        onAction={() => driveToSpot(nextSpot)}
      />
    );
  }

  function renderSpots() {
    if (!spots && error) return <ErrorMessage error={error} onRetry={() => void refetch()} />;
    if (!spots || isRoutingToSpot) return <LoadingPlaceholder rowCount={2} />;
    if (spots.length === 0)
      return <EmptyListPlaceholder icon="parking" message={t('parking.empty')} />;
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
          label={t('parking.tooTight')}
          icon="sync-outline"
          isLoading={loopMutation.isPending}
          isDisabled={isRoutingToSpot}
          onPress={() => loopMutation.mutate()}
          style={styles.loopButton}
        />
      }
    >
      {loopMutation.error && renderLoopError(loopMutation.error)}
      {renderSpots()}
    </DrivingSheet>
  );
}

const styles = StyleSheet.create({ loopButton: { borderRadius: RADIUS.round } });
