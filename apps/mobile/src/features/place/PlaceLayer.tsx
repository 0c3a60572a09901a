import type { PlaceCategory } from '@virage/contracts';
import { expandBoundingBox, getBoundingBox, toCoordinate } from '@virage/geo';
import { useTranslation } from 'react-i18next';

import { useCameraFit } from '../../hooks/map/useCameraFit.ts';
import { usePlaceDetails } from '../../hooks/search/usePlaceDetails.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { getLabelledEntrances } from '../../lib/place-text.ts';
import type { PlaceSelection } from '../../lib/trip-plan.ts';
import { MAP_Z_INDEX } from '../map/map-z-index.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { CATEGORY_ICONS } from './category-icons.ts';

const DEFAULT_VIEW_MARGIN_M = 120;
const ENTRANCES_VIEW_MARGIN_M = 15;
const VIEW_MARGINS_M: Partial<Record<PlaceCategory, number>> = {
  settlement: 4000,
  airport: 2000,
  district: 1000,
  street: 300,
};

/** The pin of the Place card, with the entrances that the card offers. */
export function PlaceLayer({ selection }: { selection: PlaceSelection }) {
  const { t } = useTranslation();
  const { chooseEntrance } = useTripActions();
  const { target, place } = usePlaceDetails(selection);
  const category = place?.category ?? 'coordinates';
  const entrances = getLabelledEntrances(place);
  const marginM =
    VIEW_MARGINS_M[category] ??
    (entrances.length > 0 ? ENTRANCES_VIEW_MARGIN_M : DEFAULT_VIEW_MARGIN_M);
  useCameraFit(
    expandBoundingBox(getBoundingBox([target, ...entrances].map(toCoordinate)), marginM),
  );

  return (
    <>
      <PinMarker
        point={target}
        icon={CATEGORY_ICONS[category]}
        size="large"
        zIndex={MAP_Z_INDEX.destination}
        accessibilityLabel={target.name}
      />
      {entrances.map((entrance) => (
        <PinMarker
          key={entrance.id}
          point={entrance}
          text={entrance.label}
          size="small"
          variant={entrance.id === target.entranceId ? 'ink' : 'plain'}
          zIndex={MAP_Z_INDEX.entrance}
          accessibilityLabel={t('place.entrance', { label: entrance.label })}
          onPress={() => chooseEntrance(entrance.id)}
        />
      ))}
    </>
  );
}
