import { MAX_WAYPOINT_COUNT } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice.tsx';
import { Typography } from '../../../components/ui/Typography.tsx';
import { useBackHandler } from '../../../hooks/app/useBackHandler.ts';
import { useGuidanceSheet } from '../../../hooks/driving/useGuidanceSheet.ts';
import { useTrip } from '../../../hooks/guidance/useTrip.ts';
import { AlongRouteResults } from '../../along-route/AlongRouteResults.tsx';
import { CategoryChips } from '../../along-route/CategoryChips.tsx';
import { DrivingSheet } from '../DrivingSheet.tsx';
import { StopList } from './StopList.tsx';
import { TripActionList } from './TripActionList.tsx';
import { VoiceModeSelector } from './VoiceModeSelector.tsx';

/** Holds what a driver needs only now and then, so that the Guidance screen stays as it is. */
export function TripMenuSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const stops = useTrip()?.stops ?? [];
  const { category, openSheet } = useGuidanceSheet();
  const clearCategory = () => openSheet('menu');
  const canAddStop = stops.length < MAX_WAYPOINT_COUNT;
  useBackHandler(clearCategory, category !== undefined);

  if (category) {
    return (
      <DrivingSheet
        title={t('guidance.alongRoute.resultsTitle', {
          category: t(`search.categories.${category}`),
        })}
        onClose={onClose}
      >
        <AlongRouteResults category={category} onBack={clearCategory} />
      </DrivingSheet>
    );
  }
  return (
    <DrivingSheet title={t('guidance.menu.title')} onClose={onClose}>
      {stops.length > 0 && <StopList stops={stops} />}
      {canAddStop ? (
        <>
          <Typography role="heading" weight="medium">
            {t('guidance.alongRoute.title')}
          </Typography>
          <CategoryChips onSelect={(selectedCategory) => openSheet('menu', selectedCategory)} />
        </>
      ) : (
        <Notice
          tone="neutral"
          message={t('guidance.menu.stopLimit', { maxCount: MAX_WAYPOINT_COUNT })}
        />
      )}
      <TripActionList canAddStop={canAddStop} onAction={onClose} />
      <VoiceModeSelector />
    </DrivingSheet>
  );
}
