import type { Route } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useLocationAccess } from '../../hooks/location/useLocationAccess.ts';
import { useSettings } from '../../hooks/settings/useSettings.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import type { TripPlan } from '../../lib/trip-plan.ts';

interface StartDriveButtonProps {
  plan: TripPlan;
  routes: Route[];
  selectedRoute?: Route;
}

export function StartDriveButton({
  plan: { origin, stops, destination },
  routes,
  selectedRoute,
}: StartDriveButtonProps) {
  const { t } = useTranslation();
  const guidance = useGuidanceActions();
  const { setPlanOrigin, resetTripPlanning } = useTripActions();
  const { avoidTolls, avoidUnpaved } = useSettings();
  const canGuide = useLocationAccess().status === 'granted';

  function startDrive(route: Route) {
    const alternatives = routes.filter((other) => other !== route);
    guidance.startGuidance({ route, alternatives, destination, stops, avoidTolls, avoidUnpaved });
    resetTripPlanning();
  }

  // A route from another place is a plan: guidance on it would reroute at the first fix.
  if (origin && canGuide) {
    return (
      <Button
        icon="locate"
        size="driving"
        label={t('routePreview.startFromMyLocation')}
        onPress={() => setPlanOrigin(undefined)}
      />
    );
  }
  return (
    <Button
      icon="play"
      size="go"
      label={t('routePreview.go')}
      isDisabled={!canGuide || !selectedRoute}
      onPress={() => selectedRoute && startDrive(selectedRoute)}
    />
  );
}
