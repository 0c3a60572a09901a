import type { RouteHistoryItem } from '@virage/contracts';
import { formatDistance } from '@virage/i18n';
import { useTranslation } from 'react-i18next';

import { useRouteHistory } from '../../hooks/history/useRouteHistory.ts';
import { useLanguage, useSetting } from '../../hooks/settings/useSettings.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { formatDateTime, formatDuration } from '../../lib/format-time.ts';
import { HistoryList, type HistoryRow } from './HistoryList.tsx';

export function RouteHistoryTab() {
  const { t } = useTranslation();
  const language = useLanguage();
  const units = useSetting('units');
  const { routes, deleteRoute } = useRouteHistory();
  const { previewRoute } = useTripActions();

  function describeRoute({ origin, distanceM, durationS, startedAt, completed }: RouteHistoryItem) {
    const figures = [formatDistance(distanceM, units, language), formatDuration(durationS, t)];
    if (!completed) figures.push(t('menu.history.abandoned'));
    const lines = [formatDateTime(Date.parse(startedAt), language), figures.join(' · ')];
    if (origin.name) lines.unshift(t('menu.history.from', { name: origin.name }));
    return lines.join('\n');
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
