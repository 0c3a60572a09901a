import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui/IconButton.tsx';
import { useTrafficToggle } from '../../hooks/traffic/useTrafficLayer.ts';

export function TrafficToggle() {
  const { t } = useTranslation();
  const { isVisible, toggleLayer } = useTrafficToggle();
  return (
    <IconButton
      icon={isVisible ? 'layers' : 'layers-outline'}
      label={t('incidents.trafficLayer')}
      variant="floating"
      size="driving"
      isSelected={isVisible}
      onPress={toggleLayer}
    />
  );
}
