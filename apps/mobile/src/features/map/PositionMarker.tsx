import { BORDER_WIDTH, ICON_SIZE, RADIUS } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { usePosition } from '../../hooks/location/usePosition.ts';
import { createStylesHook, useTheme } from '../../hooks/theme/useTheme.ts';
import { MAP_Z_INDEX } from './map-z-index.ts';

export function PositionMarker() {
  const { t } = useTranslation();
  const { MapMarker } = useDependencies().map;
  const theme = useTheme();
  const styles = useStyles();
  const position = usePosition();
  if (!position) return null;
  return (
    <MapMarker
      key={theme.name}
      point={position}
      zIndex={MAP_Z_INDEX.vehicle}
      accessibilityLabel={t('map.myLocation')}
    >
      <View style={styles.dot} />
    </MapMarker>
  );
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    width: ICON_SIZE.medium,
    height: ICON_SIZE.medium,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH.emphasis,
    borderColor: colors.markerOutline,
    backgroundColor: colors.actionBackground,
  },
}));
