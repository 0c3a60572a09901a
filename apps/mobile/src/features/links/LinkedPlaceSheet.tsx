import { MAX_WAYPOINT_COUNT } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { useAsyncAction } from '../../hooks/app/useAsyncAction.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useTrip } from '../../hooks/guidance/useTrip.ts';
import { usePosition } from '../../hooks/location/usePosition.ts';
import { usePlaceDetails } from '../../hooks/search/usePlaceDetails.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { formatCoordinates, getAddressDetail } from '../../lib/place-text.ts';
import type { PlaceSelection } from '../../lib/trip-plan.ts';
import { DrivingSheet } from '../guidance/DrivingSheet.tsx';

/** Replaces the Place card during a drive, which the place can extend or redirect. */
export function LinkedPlaceSheet({ selection }: { selection: PlaceSelection }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const getErrorMessage = useErrorMessage();
  const position = usePosition();
  const { target } = usePlaceDetails(selection);
  const { addStop, replaceDestination } = useGuidanceActions();
  const canAddStop = (useTrip()?.stops.length ?? 0) < MAX_WAYPOINT_COUNT;
  const { closePlace } = useTripActions();
  const { runAction, isPending, error } = useAsyncAction({ onSuccess: () => closePlace() });
  const address = getAddressDetail(target);
  const coordinates = formatCoordinates(target);

  return (
    <DrivingSheet
      title={target.name}
      subtitle={position && formatDistance(getDistanceM(position, target))}
      onClose={() => closePlace()}
      footer={
        <>
          {canAddStop && (
            <Button
              label={t('place.addStop')}
              isDisabled={isPending}
              onPress={() => runAction(() => addStop(target))}
            />
          )}
          <Button
            label={t('place.replaceDestination')}
            variant="secondary"
            isDisabled={isPending}
            onPress={() => runAction(() => replaceDestination(target))}
          />
        </>
      }
    >
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {selection.isApproximate && <Notice message={t('place.approximate')} />}
      <ListItem
        icon="location-outline"
        title={address || coordinates}
        subtitle={address && coordinates}
      />
      {!canAddStop && (
        <Notice
          tone="neutral"
          message={t('guidance.menu.stopLimit', { maxCount: MAX_WAYPOINT_COUNT })}
        />
      )}
    </DrivingSheet>
  );
}
