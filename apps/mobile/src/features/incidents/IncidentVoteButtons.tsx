import { type Incident, incidentVoteSchema } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useIncidentVote } from '../../hooks/incidents/useIncidentVote.ts';

const VOTE_ICONS = { confirm: 'thumbs-up-outline', dismiss: 'thumbs-down-outline' } as const;

interface IncidentVoteButtonsProps {
  incident: Incident;
  /** Icons only, to fit in a warning banner. */
  isCompact?: boolean;
}

export function IncidentVoteButtons({ incident, isCompact }: IncidentVoteButtonsProps) {
  const { t } = useTranslation();
  const { mutate: sendVote, isPending } = useIncidentVote(incident);

  return (
    <View style={[styles.buttons, !isCompact && styles.spacedButtons]}>
      {incidentVoteSchema.options.map((vote) => {
        const props = {
          icon: VOTE_ICONS[vote],
          label: t(`incidents.votes.${vote}`),
          size: 'driving' as const,
          isDisabled: isPending,
          onPress: () => sendVote(vote),
        };
        return isCompact ? (
          <IconButton key={vote} {...props} color="warningForeground" />
        ) : (
          <Button key={vote} {...props} variant="secondary" style={styles.button} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  spacedButtons: { flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
});
