import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useToast } from '../../hooks/app/useToast.ts';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { parseLink } from './parse-link.ts';

/** Opens the Place card or Search for a link from another app. No link starts or changes a drive. */
export function IncomingLinkHandler() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { systemLinks } = useDependencies();
  const { showPlace } = useTripActions();
  const showToast = useToast();
  const { endGuidance } = useGuidanceActions();
  const hasArrived = useSessionState() === 'arrived';

  const openLink = useEffectEvent((url: string) => {
    const target = parseLink(url);
    // Drivers leave the arrival summary open, and the link is for their next trip.
    if (hasArrived && target && target.kind !== 'invalid') endGuidance();
    if (target?.kind === 'place') showPlace(target.selection);
    else if (target?.kind === 'search') navigation.navigate('Search', { query: target.query });
    else if (target) showToast(t('map.invalidLink'), 'warning');
  });
  useEffect(() => systemLinks.subscribeToIncomingLinks((url) => openLink(url)), [systemLinks]);

  return null;
}
