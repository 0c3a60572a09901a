import { useNavigation } from '@react-navigation/native';
import { MAX_TITLE_FONT_SCALE, SPACING } from '@virage/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from './font-scale.ts';
import { IconButton } from './IconButton.tsx';
import { Typography } from './Typography.tsx';

interface NavigationHeaderProps {
  /** Text, or a control that takes its place. */
  title: ReactNode;
  subtitle?: string;
  trailing?: ReactNode;
}

export function NavigationHeader({ title, subtitle, trailing }: NavigationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MaxFontScaleContext value={MAX_TITLE_FONT_SCALE}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          {typeof title === 'string' ? (
            <Typography role="heading" variant="title" numberOfLines={2}>
              {title}
            </Typography>
          ) : (
            title
          )}
          {!!subtitle && (
            <Typography variant="detail" color="supportingText">
              {subtitle}
            </Typography>
          )}
        </View>
        {trailing}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xxs,
    paddingRight: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
});
