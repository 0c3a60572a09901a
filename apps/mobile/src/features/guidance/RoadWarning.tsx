import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrivingStatus } from '../../hooks/guidance/useDrivingStatus.ts';
import { useCanVote } from '../../hooks/incidents/useIncidentVote.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { INCIDENT_ICONS } from '../incidents/incident-icons.ts';
import { IncidentVoteButtons } from '../incidents/IncidentVoteButtons.tsx';
import { getDisplayedZoneKind, ZONE_ICONS } from './danger-zone-icons.ts';
import { WarningBanner } from './WarningBanner.tsx';

interface RoadWarningProps {
  hasVotes: boolean;
  fallback?: ReactNode;
}

/** Shows the most urgent of the warnings about the road, or `fallback` if there is none. */
export function RoadWarning({ hasVotes, fallback }: RoadWarningProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const { incidentWarning, passedIncident, dangerZone, isSpeeding } = useDrivingStatus() ?? {};
  const canVoteAhead = useCanVote(incidentWarning?.incident) && hasVotes;
  const canVoteBehind = useCanVote(passedIncident) && hasVotes;
  const isSpeedingInZone = dangerZone && isSpeeding;

  if (incidentWarning && !isSpeedingInZone) {
    const { incident, distanceM } = incidentWarning;
    const message = t('incidents.warning', {
      type: t(`incidents.types.${incident.type}`),
      distance: formatDistance(distanceM).replace(' ', '\u00A0'),
    });
    return (
      <WarningBanner key={incident.id} icon={INCIDENT_ICONS[incident.type]} message={message}>
        {canVoteAhead && <IncidentVoteButtons incident={incident} isCompact />}
      </WarningBanner>
    );
  }
  if (passedIncident && canVoteBehind && !isSpeedingInZone) {
    const message = t('incidents.stillThere', {
      type: t(`incidents.types.${passedIncident.type}`),
    });
    return (
      <WarningBanner
        key={passedIncident.id}
        icon={INCIDENT_ICONS[passedIncident.type]}
        message={message}
      >
        <IncidentVoteButtons incident={passedIncident} isCompact />
      </WarningBanner>
    );
  }
  if (!dangerZone) return fallback;

  const kind = getDisplayedZoneKind(dangerZone);
  return (
    <WarningBanner
      key={kind}
      icon={ZONE_ICONS[kind]}
      message={t(`guidance.zones.${kind}`)}
      tone={isSpeeding ? 'error' : 'warning'}
    />
  );
}
