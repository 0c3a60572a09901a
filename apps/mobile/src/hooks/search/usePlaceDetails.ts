import { useQuery } from '@tanstack/react-query';
import { type NamedTarget, type Place, toRouteTarget } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import type { PlaceSelection } from '../../lib/trip-plan.ts';
import { useApi } from '../app/useRuntime.ts';
import { useLanguage } from '../settings/useSettings.ts';

/** Keeps "Open" and "Closed" true on a card that stays on screen. */
const DETAILS_REFRESH_INTERVAL_MS = 60_000;

interface PlaceDetails {
  target: NamedTarget;
  /** Absent for a pin that stands for no place on the map. */
  place?: Place;
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

export function usePlaceDetails(selection: PlaceSelection): PlaceDetails {
  const { t } = useTranslation();
  const { search } = useApi();
  const language = useLanguage();
  const { lat, lng, placeId } = selection;
  const { data, isPending, error, refetch } = useQuery({
    queryKey: ['places', 'details', placeId ?? { lat, lng }, language],
    queryFn: ({ signal }) =>
      placeId
        ? search.getPlace({ providerId: placeId, language }, signal)
        : search.reverseGeocode({ lat, lng, language }, signal),
    refetchInterval: ({ state }) =>
      state.data?.openingHours ? DETAILS_REFRESH_INTERVAL_MS : false,
  });
  // A pin inside a building with entrances stands for that building, so that the route leads to a door.
  const building = data?.containsPoint && data.entrances.length > 0 ? data : undefined;
  // Any other pin keeps its own coordinates, and takes only the address of what is nearest.
  const isNamedByData =
    placeId || building || data?.category === 'address' || data?.category === 'street';

  return {
    target: {
      ...toRouteTarget(selection),
      placeId: placeId ?? building?.providerId,
      name: selection.name ?? (data && isNamedByData ? data.name : t('place.droppedPin')),
      address: data?.address || selection.address,
    },
    place: placeId ? (data ?? selection.place) : building,
    isLoading: isPending,
    error,
    retry: () => void refetch(),
  };
}
