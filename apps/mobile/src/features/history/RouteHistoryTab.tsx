import type { RouteHistoryItem } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { useRouteHistory } from '../../hooks/history/useRouteHistory.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { useLanguage } from '../../hooks/settings/useSettings.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { formatDuration } from '../../lib/format-time.ts';
import { HistoryList, type HistoryRow } from './HistoryList.tsx';

export function RouteHistoryTab() {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatLength = useDistanceFormatter();
  const { routes, deleteRoute } = useRouteHistory();
  const { previewRoute } = useTripActions();

  function describeRoute({ origin, distanceM, durationS, startedAt, completed }: RouteHistoryItem) {
    const date = new Date(startedAt).toLocaleDateString(language, {
      day: 'numeric',
      month: 'short',
    });
    const outcome = completed ? formatDuration(durationS, t) : t('menu.history.abandoned');
    // No-break spaces keep each figure on one line.
    const figures = [date, formatLength(distanceM), outcome]
      .map((figure) => figure.replaceAll(' ', '\u00A0'))
      .join('\u00A0· ');
    return origin.name ? `${t('menu.history.from', { name: origin.name })}\n${figures}` : figures;
  }

  const rows = routes.map((route): HistoryRow => ({
    id: route.id,
    icon: route.completed ? 'flag-outline' : 'stop-circle-outline',
    iconTone: route.completed ? 'accent' : 'neutral',
    title: route.destination.name,
    subtitle: describeRoute(route),
    onPress: () => previewRoute(route.destination),
  }));
  return <HistoryList collection="routes" rows={rows} onDelete={deleteRoute} />;
}
