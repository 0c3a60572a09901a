import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from '../../components/ui/font-scale.ts';

/** The screen width, in unscaled text, below which a long Russian word no longer fits beside an icon. */
const MIN_SCALED_WIDTH = 280;

/** Returns whether the text is so large for this screen that rows must give it all their width. */
export function useIsLargeText(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  const appliedScale = Math.min(fontScale, use(MaxFontScaleContext));
  return Math.min(width, height) / appliedScale < MIN_SCALED_WIDTH;
}
