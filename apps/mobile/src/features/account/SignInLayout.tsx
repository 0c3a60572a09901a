import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@virage/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeaderPanel } from '../../components/ui/HeaderPanel.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { ScreenLayout } from '../../components/ui/ScreenLayout.tsx';
import { Typography } from '../../components/ui/Typography.tsx';

interface SignInLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** On a shorter screen the panel is one line, so that the form fits above the keyboard. */
const TALL_SCREEN_HEIGHT = 700;

export function SignInLayout({ title, message, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= TALL_SCREEN_HEIGHT;
  const heading = (
    <Typography
      role="heading"
      variant={isTall ? 'headline' : 'title'}
      color="headerText"
      style={isTall ? styles.headline : styles.title}
    >
      {title}
    </Typography>
  );
  const header = (
    <HeaderPanel>
      <View style={styles.backRow}>
        <IconButton
          icon="chevron-back"
          color="headerText"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {isTall ? (
          <Typography variant="detail" color="headerSupportingText">
            Virage
          </Typography>
        ) : (
          heading
        )}
      </View>
      {isTall && heading}
    </HeaderPanel>
  );

  return (
    <ScreenLayout isScrollable edges={['right', 'bottom', 'left']} header={header}>
      <Typography color="supportingText">{message}</Typography>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  headline: { marginBottom: SPACING.sm },
  title: { flex: 1 },
  backRow: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
});
