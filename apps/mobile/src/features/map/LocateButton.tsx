import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui/IconButton.tsx';
import { useToast } from '../../hooks/app/useToast.ts';
import { useCoarsePosition } from '../../hooks/location/useCoarsePosition.ts';
import { useLocationAccess } from '../../hooks/location/useLocationAccess.ts';
import { useMapFollowing } from '../../hooks/map/useMapFollowing.ts';

export function LocateButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { status } = useLocationAccess();
  const { isFollowing, setFollowing } = useMapFollowing();
  const hasPosition = useCoarsePosition() !== undefined;
  if (status !== 'granted' && status !== 'approximate') return null;

  function followPosition() {
    setFollowing(true);
    if (!hasPosition) showToast(t('map.location.searching'));
  }

  return (
    <IconButton
      icon="locate"
      variant="floating"
      size="driving"
      color={isFollowing && hasPosition ? 'selectionForeground' : 'bodyText'}
      label={t('map.showMyLocation')}
      onPress={followPosition}
    />
  );
}
