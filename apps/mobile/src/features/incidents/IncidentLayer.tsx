import { BORDER_WIDTH, PIN_SIZE, RADIUS, TONE_COLORS, TOUCH_TARGET } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon.tsx';
import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useMapIncidents } from '../../hooks/incidents/useMapIncidents.ts';
import { useTheme } from '../../hooks/theme/useTheme.ts';
import { MAP_Z_INDEX } from '../map/map-z-index.ts';
import { INCIDENT_ICONS, INCIDENT_TONES } from './incident-icons.ts';

export function IncidentLayer() {
  const { t } = useTranslation();
  const { MapMarker } = useDependencies().map;
  const { name: themeName, colors } = useTheme();
  const { incidents, openDetails } = useMapIncidents();

  return incidents.map((incident) => {
    const { background, foreground } = TONE_COLORS[INCIDENT_TONES[incident.type]];
    return (
      <MapMarker
        key={`${incident.id}-${themeName}`}
        point={incident}
        zIndex={MAP_Z_INDEX.incident}
        accessibilityLabel={t(`incidents.types.${incident.type}`)}
        onPress={() => openDetails(incident)}
      >
        <View style={styles.touchTarget}>
          <View
            style={[
              styles.sign,
              { backgroundColor: colors[background], borderColor: colors[foreground] },
            ]}
          >
            <Icon name={INCIDENT_ICONS[incident.type]} color={foreground} />
          </View>
        </View>
      </MapMarker>
    );
  });
}

const styles = StyleSheet.create({
  touchTarget: { padding: (TOUCH_TARGET.standard - PIN_SIZE.medium) / 2 },
  sign: {
    width: PIN_SIZE.medium,
    height: PIN_SIZE.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.emphasis,
  },
});
