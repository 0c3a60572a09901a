import { ICON_TILE_SIZE, RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';

/** Grey rows in the shape of `ListItem`. */
export function LoadingPlaceholder({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.shape, styles.tile]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  lines: { flex: 1, gap: SPACING.xs },
  shape: { borderRadius: RADIUS.control, backgroundColor: colors.inputBackground },
  tile: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE },
  title: { width: '70%', height: SPACING.md },
  subtitle: { width: '45%', height: SPACING.sm },
}));
