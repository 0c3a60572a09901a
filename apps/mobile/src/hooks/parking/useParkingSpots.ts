import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '../app/useRuntime.ts';
import { useGuidanceSheet } from '../driving/useGuidanceSheet.ts';
import { useTrip } from '../guidance/useTrip.ts';
import { useLanguage } from '../settings/useSettings.ts';

/** Loads the parking near the destination while the Parking sheet is open, without the rejected spots. */
export function useParkingSpots() {
  const { search } = useApi();
  const language = useLanguage();
  const trip = useTrip();
  const isSheetOpen = useGuidanceSheet().sheet === 'parking';
  const request =
    isSheetOpen && trip
      ? { lat: trip.destination.lat, lng: trip.destination.lng, language }
      : undefined;

  return useQuery({
    queryKey: ['parking-spots', request],
    queryFn: request ? ({ signal }) => search.findParkingSpots(request, signal) : skipToken,
    select: (spots) => spots.filter(({ placeId }) => !trip?.rejectedParkingIds.includes(placeId)),
    staleTime: Infinity,
  });
}
