import { useNavigation } from '@react-navigation/native';
import { MAX_WAYPOINT_COUNT } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import type { TripPlan } from '../../lib/trip-plan.ts';

export function TripEditorSheet({
  plan: { origin, stops, destination },
  onClose,
}: {
  plan: TripPlan;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setPlanOrigin, postponePlanStop, removePlanStop } = useTripActions();

  return (
    <BottomSheet
      isModal
      title={t('routePreview.trip')}
      onClose={onClose}
      footer={
        <>
          {stops.length < MAX_WAYPOINT_COUNT ? (
            <Button
              icon="add"
              variant="secondary"
              label={t('routePreview.addStop')}
              onPress={() => navigation.navigate('Search', { purpose: 'stop' })}
            />
          ) : (
            <Notice
              tone="neutral"
              message={t('routePreview.stopLimit', { limit: MAX_WAYPOINT_COUNT })}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <DividedRows>
        <ListItem
          icon="radio-button-on"
          title={origin?.name ?? t('map.myLocation')}
          subtitle={t('routePreview.origin')}
          hasChevron={!origin}
          onPress={() => navigation.navigate('Search', { purpose: 'origin' })}
          action={
            origin && (
              <IconButton
                icon="locate"
                label={t('routePreview.startFromMyLocation')}
                onPress={() => setPlanOrigin(undefined)}
              />
            )
          }
        />
        {[...stops, destination].map(({ name }, index) => {
          const isStop = index < stops.length;
          return (
            <ListItem
              key={index}
              icon={isStop ? 'location-outline' : 'flag-outline'}
              title={name}
              subtitle={
                isStop
                  ? t('routePreview.stop', { number: index + 1 })
                  : t('routePreview.destination')
              }
              action={
                <>
                  {index > 0 && (
                    <IconButton
                      icon="arrow-up"
                      label={t('routePreview.moveUp', { name })}
                      onPress={() => postponePlanStop(index - 1)}
                    />
                  )}
                  {isStop && (
                    <IconButton
                      icon="trash-outline"
                      label={t('routePreview.removeStop', { name })}
                      onPress={() => removePlanStop(index)}
                    />
                  )}
                </>
              }
            />
          );
        })}
      </DividedRows>
    </BottomSheet>
  );
}
