import { useTranslation } from 'react-i18next';

import { formatClockTime } from '../../lib/format-time.ts';
import { selectRouteProgress } from '../../store/guidance-slice.ts';
import { useRuntime } from '../app/useRuntime.ts';
import { useErrorToast } from '../app/useToast.ts';
import { useTrip } from '../guidance/useTrip.ts';
import { useDistanceFormatter } from '../settings/useDistanceFormatter.ts';

export function useShareEta(): () => void {
  const { t } = useTranslation();
  const { store, dependencies } = useRuntime();
  const showErrorToast = useErrorToast();
  const trip = useTrip();
  const formatDistance = useDistanceFormatter();

  return () => {
    const progress = selectRouteProgress(store.getState());
    if (!trip || !progress) return;
    const text = t('guidance.menu.etaMessage', {
      destination: trip.destination.name,
      time: formatClockTime(progress.arrivalTimeMs),
      distance: formatDistance(progress.remainingDistanceM),
    });
    dependencies.sharing.shareText(text).catch(showErrorToast);
  };
}
