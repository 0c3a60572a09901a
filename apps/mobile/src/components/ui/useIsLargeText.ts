import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from './font-scale.ts';

/** The narrowest screen on which a long Russian word fits beside a row's icon. */
const ROW_SCREEN_WIDTH = 280;

/** Returns whether the text is too large for a layout that needs `minScreenWidth` at font scale 1. */
export function useIsLargeText(minScreenWidth = ROW_SCREEN_WIDTH): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return Math.min(width, height) < minScreenWidth * Math.min(fontScale, use(MaxFontScaleContext));
}
