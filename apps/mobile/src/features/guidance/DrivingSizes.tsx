import { DRIVING_MAX_FONT_SCALE, TOUCH_TARGET } from '@virage/theme';
import type { PropsWithChildren } from 'react';

import { MaxFontScaleContext } from '../../components/ui/font-scale.ts';
import { MinTouchTargetContext } from '../../components/ui/touch-target.ts';

/** Limits the growth of text, so that the road stays in view, and enlarges the controls. */
export function DrivingSizes({ children }: PropsWithChildren) {
  return (
    <MaxFontScaleContext value={DRIVING_MAX_FONT_SCALE}>
      <MinTouchTargetContext value={TOUCH_TARGET.driving}>{children}</MinTouchTargetContext>
    </MaxFontScaleContext>
  );
}
