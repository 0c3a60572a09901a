import { RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';

import { Typography } from '../../components/ui/Typography.tsx';
import { useMapLayout } from '../../hooks/map/useMapLayout.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';

/** Credits the routes and places on the map, in the corner opposite the basemap's own logo. */
export function MapCredit() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom, right } = useMapLayout().padding;
  return (
    <Typography
      variant="footnote"
      color="supportingText"
      maxFontSizeMultiplier={1}
      style={[styles.credit, { bottom, right }]}
    >
      {t('map.shortCredit')}
    </Typography>
  );
}

const useStyles = createStylesHook((colors) => ({
  credit: {
    position: 'absolute',
    margin: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.screenBackground,
    pointerEvents: 'none',
  },
}));
