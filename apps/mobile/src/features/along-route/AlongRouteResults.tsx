import type { GridCategory } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import { ErrorMessage } from '../../components/ui/ErrorMessage.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { usePlacesAlongRoute } from '../../hooks/along-route/usePlacesAlongRoute.ts';
import { useStopAddition } from '../../hooks/driving/useStopMutations.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { formatDuration } from '../../lib/format-time.ts';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

/** A shorter detour would round to 0 minutes. */
const MIN_DETOUR_S = 30;

interface AlongRouteResultsProps {
  category: GridCategory;
  onBack: () => void;
}

export function AlongRouteResults({ category, onBack }: AlongRouteResultsProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const { data: places, error, refetch } = usePlacesAlongRoute();
  const { addPlaceAsStop, isAddingStop } = useStopAddition();

  if (!places && error) return <ErrorMessage error={error} onRetry={() => void refetch()} />;
  if (!places || isAddingStop) return <LoadingPlaceholder rowCount={3} />;
  if (places.length === 0) {
    return (
      <EmptyListPlaceholder
        icon={CATEGORY_ICONS[category]}
        message={t('guidance.alongRoute.empty')}
        actionLabel={t('guidance.alongRoute.chooseCategory')}
        onAction={onBack}
      />
    );
  }
  return (
    <DividedRows>
      {places.map((place) => (
        <ListItem
          key={place.providerId}
          icon={CATEGORY_ICONS[category]}
          title={place.name}
          subtitle={t('guidance.alongRoute.distanceAhead', {
            distance: formatDistance(place.distanceM),
          })}
          trailing={
            place.detourS < MIN_DETOUR_S
              ? t('guidance.alongRoute.noDetour')
              : t('guidance.alongRoute.detour', { duration: formatDuration(place.detourS, t) })
          }
          onPress={() => addPlaceAsStop(place)}
        />
      ))}
    </DividedRows>
  );
}
