import { getDistanceM } from '@virage/geo';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { usePosition } from '../../hooks/location/usePosition.ts';
import { usePlaceDetails } from '../../hooks/search/usePlaceDetails.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { isRetryableError } from '../../lib/api-error.ts';
import { formatCoordinates, getAddressDetail, getLabelledEntrances } from '../../lib/place-text.ts';
import type { PlaceSelection } from '../../lib/trip-plan.ts';
import { EntrancePicker } from './EntrancePicker.tsx';
import { OpeningHoursRow } from './OpeningHoursRow.tsx';
import { PlaceActions } from './PlaceActions.tsx';

export function PlaceCard({ selection }: { selection: PlaceSelection }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const getErrorMessage = useErrorMessage();
  const position = usePosition();
  const { closePlace } = useTripActions();
  const { target, place, isLoading, error, retry } = usePlaceDetails(selection);

  const kind = place
    ? t(`place.categories.${place.category}`)
    : !selection.name && t('place.droppedPin');
  const distance = position && formatDistance(getDistanceM(position, target));
  const address = getAddressDetail(target);
  const coordinates = formatCoordinates(target);
  const entrances = getLabelledEntrances(place);

  return (
    <BottomSheet
      title={target.name}
      subtitle={[kind !== target.name && kind, distance].filter(Boolean).join(' · ')}
      onClose={() => closePlace()}
      footer={
        <PlaceActions
          key={coordinates}
          target={target}
          isResolved={!isLoading || !!selection.placeId}
        />
      }
    >
      {selection.isApproximate && <Notice message={t('place.approximate')} />}
      <DividedRows>
        {entrances.length > 0 && (
          <EntrancePicker entrances={entrances} selectedId={target.entranceId} />
        )}
        {isLoading && !target.address ? (
          <LoadingPlaceholder rowCount={1} />
        ) : (
          <ListItem
            icon="location-outline"
            title={address || coordinates}
            subtitle={address && coordinates}
          />
        )}
        {!!place?.hours &&
          (isLoading ? <LoadingPlaceholder rowCount={1} /> : <OpeningHoursRow place={place} />)}
      </DividedRows>
      {error && isRetryableError(error) && (
        <Notice message={getErrorMessage(error)} actionLabel={t('common.retry')} onAction={retry} />
      )}
    </BottomSheet>
  );
}
