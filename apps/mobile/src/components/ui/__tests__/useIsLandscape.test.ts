import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLandscape } from '../useIsLandscape.ts';

test('follows the window, and counts a square one as portrait', () => {
  const { result } = renderHook(useIsLandscape);
  for (const [width, height, expected] of [
    [640, 360, true],
    [360, 640, false],
    [500, 500, false],
  ]) {
    act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
    expect(result.current).toBe(expected);
  }
});
