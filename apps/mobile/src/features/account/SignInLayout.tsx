import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@virage/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderPanel } from '../../components/ui/HeaderPanel.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { ScreenLayout } from '../../components/ui/ScreenLayout.tsx';
import { Typography } from '../../components/ui/Typography.tsx';

interface SignInLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The panel stays short, so that the form fits above the keyboard on a small phone. */
export function SignInLayout({ title, message, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <HeaderPanel>
      <View style={styles.backRow}>
        <IconButton
          icon="chevron-back"
          color="headerText"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Typography variant="detail" color="headerSupportingText">
          Virage
        </Typography>
      </View>
      <Typography role="heading" variant="headline" color="headerText" maxFontSizeMultiplier={1}>
        {title}
      </Typography>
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
  backRow: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
});
