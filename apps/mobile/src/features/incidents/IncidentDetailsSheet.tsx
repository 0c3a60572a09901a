import { useNavigation } from '@react-navigation/native';
import type { Incident } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useCurrentTimeMs } from '../../hooks/app/useCurrentTimeMs.ts';
import { useCanVote } from '../../hooks/incidents/useIncidentVote.ts';
import { formatDuration } from '../../lib/format-time.ts';
import { DrivingSheet } from '../guidance/DrivingSheet.tsx';
import { IncidentModerationActions } from '../moderation/IncidentModerationActions.tsx';
import { INCIDENT_ICONS, INCIDENT_TONES } from './incident-icons.ts';
import { IncidentVoteButtons } from './IncidentVoteButtons.tsx';

const AGE_UPDATE_INTERVAL_MS = 30_000;

export function IncidentDetailsSheet({
  incident,
  onClose,
}: {
  incident: Incident;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canVote = useCanVote(incident);
  const { type, comment, authorId, confirmations, createdAt } = incident;
  const ageS = (useCurrentTimeMs(AGE_UPDATE_INTERVAL_MS) - Date.parse(createdAt)) / 1000;

  return (
    <DrivingSheet
      title={t(`incidents.types.${type}`)}
      subtitle={authorId === user?.id ? t('incidents.ownReport') : undefined}
      onClose={onClose}
    >
      {!!comment && <Typography>{comment}</Typography>}
      <ListItem
        icon={INCIDENT_ICONS[type]}
        iconTone={INCIDENT_TONES[type]}
        title={t('incidents.reportedAt', { age: formatDuration(ageS, t) })}
        subtitle={
          confirmations > 0
            ? t('incidents.confirmations', { count: confirmations })
            : t('incidents.unconfirmed')
        }
      />
      {canVote && <IncidentVoteButtons incident={incident} />}
      {!user && (
        <Button
          label={t('incidents.votes.signIn')}
          variant="secondary"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <IncidentModerationActions incident={incident} onDone={onClose} />
    </DrivingSheet>
  );
}
