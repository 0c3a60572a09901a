import type { Route } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useSettings } from '../../hooks/settings/useSettings.ts';

/** Says where the selected route is not what its colours and the avoid options suggest. */
export function RouteNotes({ route }: { route: Route }) {
  const { t } = useTranslation();
  const { avoidTolls, avoidUnpaved } = useSettings();
  return (
    <>
      {avoidTolls && route.hasToll && <Notice message={t('routePreview.tollUnavoidable')} />}
      {avoidUnpaved && route.hasUnpaved && (
        <Notice message={t('routePreview.unpavedUnavoidable')} />
      )}
      {!route.hasLiveTraffic && (
        <Typography variant="footnote" color="supportingText">
          {t('routePreview.noLiveTraffic')}
        </Typography>
      )}
    </>
  );
}
