import { BottomSheet, type BottomSheetProps } from '../../components/ui/BottomSheet.tsx';
import { useIsFreeDriving } from '../../hooks/driving/useFreeDrive.ts';
import { useIsGuidanceOpen } from '../../hooks/guidance/useIsGuidanceOpen.ts';
import { DrivingSizes } from './DrivingSizes.tsx';

/** On the smallest phone, the rest of the height holds the manoeuvre panel, a banner and the car. */
const MAX_HEIGHT_FRACTION = 0.55;

/** While driving, a sheet that dims nothing and leaves the car in view. At other times it is modal. */
export function DrivingSheet({
  isModal,
  maxHeightFraction = MAX_HEIGHT_FRACTION,
  ...sheetProps
}: BottomSheetProps) {
  const isGuidanceOpen = useIsGuidanceOpen();
  const isDriving = useIsFreeDriving() || isGuidanceOpen;

  return (
    <DrivingSizes>
      {isModal || !isDriving ? (
        <BottomSheet isModal {...sheetProps} />
      ) : (
        <BottomSheet maxHeightFraction={maxHeightFraction} {...sheetProps} />
      )}
    </DrivingSizes>
  );
}
