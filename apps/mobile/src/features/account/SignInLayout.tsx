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
  /** The field and its button, which stay above the keyboard. */
  children: ReactNode;
  footer: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** On a shorter screen the panel is one line and the message follows the form. */
const TALL_SCREEN_HEIGHT = 760;

export function SignInLayout({ title, message, children, footer, onBack }: SignInLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= TALL_SCREEN_HEIGHT;

  const header = (
    <HeaderPanel>
      <View style={styles.backRow}>
        <IconButton
          icon="chevron-back"
          color="headerText"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        {!isTall && (
          <Typography role="heading" variant="title" color="headerText" style={styles.title}>
            {title}
          </Typography>
        )}
      </View>
      {isTall && (
        <View style={styles.introduction}>
          <Typography role="heading" variant="headline" color="headerText">
            {title}
          </Typography>
          <Typography color="headerSupportingText">{message}</Typography>
        </View>
      )}
    </HeaderPanel>
  );

  return (
    <ScreenLayout isScrollable edges={['right', 'bottom', 'left']} header={header}>
      {children}
      {!isTall && (
        <Typography color="supportingText" align="center">
          {message}
        </Typography>
      )}
      <View>{footer}</View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  backRow: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
  title: { flex: 1 },
  introduction: { gap: SPACING.xxs, paddingBottom: SPACING.sm },
});
