import { selectIsSpeedSharingAnswered } from '../../store/traffic-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useChangeSettings, useSetting } from '../settings/useSettings.ts';

/** The question is pending until the driver answers it, here or with the switch in Settings. */
export function useSpeedSharingQuestion() {
  const changeSettings = useChangeSettings();
  const isSharing = useSetting('shareSpeeds');
  return {
    isPending: !useAppSelector(selectIsSpeedSharingAnswered) && !isSharing,
    answerQuestion: (shareSpeeds: boolean) => changeSettings({ shareSpeeds }),
  };
}
