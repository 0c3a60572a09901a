import type { Place } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui/Badge.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { useCurrentTimeMs } from '../../hooks/app/useCurrentTimeMs.ts';
import { formatNextChange, formatWeeklyHours } from './opening-hours.ts';

/** Hours that the server could not parse are shown as the map has them. */
export function OpeningHoursRow({ place: { hours, openingHours } }: { place: Place }) {
  const { t, i18n } = useTranslation();
  const currentTimeMs = useCurrentTimeMs(60_000);
  if (!openingHours)
    return <ListItem icon="time-outline" title={t('place.hours.title')} subtitle={hours} />;
  const { isOpen, nextChange } = openingHours;
  const isAlwaysOpen = isOpen && !nextChange;
  return (
    <ListItem
      icon="time-outline"
      title={formatNextChange(openingHours, currentTimeMs, i18n)}
      subtitle={isAlwaysOpen ? undefined : formatWeeklyHours(openingHours, i18n).join('\n')}
      trailing={
        <Badge
          label={t(isOpen ? 'place.hours.open' : 'place.hours.closed')}
          tone={isOpen ? 'success' : 'error'}
        />
      }
    />
  );
}
