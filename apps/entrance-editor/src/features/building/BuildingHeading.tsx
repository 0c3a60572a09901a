import { useQuery } from '@tanstack/react-query';
import type { Building } from '@virage/contracts';

import { useTranslation } from 'react-i18next';

import { fetchPlaceAt } from '../../api/endpoints.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { findBuildingAt, getInteriorPoint, WALL_TOLERANCE_M } from '../../lib/outline.ts';
import { getAddressDetails } from '../../lib/place-text.ts';

export function BuildingHeading({
  building,
  onClose,
}: {
  building: Building;
  onClose: () => void;
}) {
  const { t, i18n } = useTranslation();
  const point = getInteriorPoint(building);
  const { data: nearestPlace } = useQuery({
    queryKey: ['placeAt', point, i18n.language],
    queryFn: () => fetchPlaceAt(point, i18n.language),
    staleTime: Infinity,
  });
  // The nearest place of a building without an address is a neighbour.
  const place =
    nearestPlace && findBuildingAt([building], nearestPlace, WALL_TOLERANCE_M) && nearestPlace;

  const addressDetails = place && getAddressDetails(place);

  return (
    <div className="building-heading">
      <div>
        <h2>{place?.name ?? t('editor.building')}</h2>
        <p className="supporting-text">
          {[addressDetails, t('editor.entranceCount', { count: building.entrances.length })]
            .filter(Boolean)
            .join(' · ')}
        </p>
      </div>
      <IconButton icon="close" label={t('common.close')} onClick={onClose} />
    </div>
  );
}
