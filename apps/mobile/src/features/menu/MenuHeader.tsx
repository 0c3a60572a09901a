import { RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderPanel } from '../../components/ui/HeaderPanel.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useIsLandscape } from '../../components/ui/useIsLandscape.ts';
import { useCurrentUser, useExpiredUser } from '../../hooks/account/useCurrentUser.ts';
import { useSyncStatus } from '../../hooks/account/useSyncStatus.ts';
import { useTheme } from '../../hooks/theme/useTheme.ts';

const STATUS_DOT_COLORS = {
  neutral: 'headerSupportingText',
  success: 'trafficFree',
  warning: 'trafficSlow',
} as const;

/** A longer nickname would not fit one line of a small phone. */
const HEADLINE_MAX_LENGTH = 15;

export function MenuHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentUser = useCurrentUser();
  const expiredUser = useExpiredUser();
  const syncStatus = useSyncStatus();
  const isPortrait = !useIsLandscape();
  const title = (currentUser ?? expiredUser)?.nickname ?? t('account.signedOut');

  return (
    <HeaderPanel>
      <View style={[styles.content, isPortrait && styles.portraitContent]}>
        {isPortrait && (
          <Typography variant="detail" color="headerSupportingText">
            Virage
          </Typography>
        )}
        <Typography
          role="heading"
          variant={isPortrait && title.length <= HEADLINE_MAX_LENGTH ? 'headline' : 'title'}
          color="headerText"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Typography>
        <View style={styles.status}>
          <View
            style={[styles.dot, { backgroundColor: colors[STATUS_DOT_COLORS[syncStatus.tone]] }]}
          />
          <Typography variant="detail" color="headerSupportingText" style={styles.statusText}>
            {syncStatus.text}
          </Typography>
        </View>
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxs },
  portraitContent: { paddingVertical: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusText: { flex: 1 },
  dot: { width: SPACING.xs, height: SPACING.xs, borderRadius: RADIUS.round },
});
