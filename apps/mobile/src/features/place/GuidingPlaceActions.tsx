import { MAX_WAYPOINT_COUNT, type NamedTarget } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { useAsyncAction } from '../../hooks/app/useAsyncAction.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useTrip } from '../../hooks/guidance/useTrip.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';

export function GuidingPlaceActions({ target }: { target: NamedTarget }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const guidance = useGuidanceActions();
  const stopCount = useTrip()?.stops.length ?? 0;
  const { closePlace } = useTripActions();
  const { runAction, isPending, error } = useAsyncAction({ onSuccess: () => closePlace() });

  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t('place.addStop')}
        size="driving"
        isDisabled={isPending || stopCount >= MAX_WAYPOINT_COUNT}
        onPress={() => runAction(() => guidance.addStop(target))}
      />
      <Button
        label={t('place.replaceDestination')}
        variant="secondary"
        size="driving"
        isDisabled={isPending}
        onPress={() => runAction(() => guidance.replaceDestination(target))}
      />
    </>
  );
}
