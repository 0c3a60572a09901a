import { DRIVING_MAX_FONT_SCALE } from '@virage/theme';
import type { ComponentProps } from 'react';

import { Typography } from '../../components/ui/Typography.tsx';

/** Text on the panels that surround the road while driving. */
export function DrivingText(props: ComponentProps<typeof Typography>) {
  return <Typography maxFontSizeMultiplier={DRIVING_MAX_FONT_SCALE} {...props} />;
}
