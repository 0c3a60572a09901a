import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { ErrorMessage } from '../../components/ui/ErrorMessage.tsx';
import { MaxFontScaleContext } from '../../components/ui/font-scale.ts';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useLocationAccess } from '../../hooks/location/useLocationAccess.ts';
import {
  usePreviewRoutes,
  useRouteResetOnPositionJump,
} from '../../hooks/trip/usePreviewRoutes.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { hasErrorCode, isRetryableError } from '../../lib/api-error.ts';
import type { TripPlan } from '../../lib/trip-plan.ts';
import { LocationNotice } from '../map/LocationNotice.tsx';
import { AvoidOptions } from './AvoidOptions.tsx';
import { RouteCards } from './RouteCards.tsx';
import { RouteNotes } from './RouteNotes.tsx';
import { StartDriveButton } from './StartDriveButton.tsx';
import { TripEditorSheet } from './TripEditorSheet.tsx';
import { TripHeader } from './TripHeader.tsx';

/** Larger text would leave a small phone no room for the routes on the map. */
const MAX_FONT_SCALE = 1.3;

export function RoutePreview({ plan }: { plan: TripPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guidance = useGuidanceActions();
  const accessStatus = useLocationAccess().status;
  const { closePlan } = useTripActions();
  const { routes, selectedRoute, needsOrigin, error, retry } = usePreviewRoutes(plan);
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  useRouteResetOnPositionJump(plan);
  // A failed renewal leaves the routes that are already shown.
  const blockingError = selectedRoute ? null : error;

  useEffect(() => {
    guidance.setPreviewing(true);
    return () => guidance.setPreviewing(false);
  }, [guidance]);

  function renderContent() {
    if (needsOrigin) {
      return accessStatus === 'granted' ? (
        <Notice icon="locate" tone="accent" message={t('map.location.searching')} />
      ) : (
        <LocationNotice />
      );
    }
    if (blockingError) {
      return (
        <>
          <ErrorMessage
            error={blockingError}
            onRetry={isRetryableError(blockingError) ? retry : undefined}
          />
          {hasErrorCode(blockingError, 'ROUTE_NOT_FOUND') && <AvoidOptions />}
        </>
      );
    }
    return (
      <>
        <LocationNotice />
        <ConnectivityNotice />
        {selectedRoute ? (
          <RouteCards routes={routes} selectedRoute={selectedRoute} />
        ) : (
          <LoadingPlaceholder rowCount={2} />
        )}
        {selectedRoute && <RouteNotes route={selectedRoute} />}
        <AvoidOptions />
      </>
    );
  }

  function renderFooter() {
    if (needsOrigin) {
      return (
        <Button
          label={t('routePreview.chooseOrigin')}
          size="driving"
          onPress={() => navigation.navigate('Search', { purpose: 'origin' })}
        />
      );
    }
    return (
      !blockingError && (
        <StartDriveButton plan={plan} routes={routes} selectedRoute={selectedRoute} />
      )
    );
  }

  return (
    <>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <TripHeader plan={plan} onEdit={() => setIsEditorOpen(true)} />
        <BottomSheet
          title={t('routePreview.title')}
          isTitleHidden
          onClose={() => closePlan()}
          footer={renderFooter()}
        >
          {renderContent()}
        </BottomSheet>
      </MaxFontScaleContext>
      {isEditorOpen && <TripEditorSheet plan={plan} onClose={() => setIsEditorOpen(false)} />}
    </>
  );
}
