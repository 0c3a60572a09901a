import { expect, test } from 'vitest';

import { isDesktopComputer } from '../device.ts';

test.each([
  ['a Mac', true, 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 0, false],
  ['a laptop with a touch screen', true, 'Mozilla/5.0 (Windows NT 10.0; Win64; x64)', 10, false],
  ['a Windows tablet', false, 'Mozilla/5.0 (Windows NT 10.0; Win64; x64)', 10, true],
  ['an iPad with a touchpad', false, 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 5, false],
  ['an Android tablet with a stylus', false, 'Mozilla/5.0 (Linux; Android 14; SM-X710)', 10, false],
  ['a phone that requests the desktop site', false, 'Mozilla/5.0 (X11; Linux x86_64)', 5, true],
])('%s is a desktop computer: %s', (_name, expected, userAgent, maxTouchPoints, isTouchOnly) => {
  expect(isDesktopComputer({ userAgent, maxTouchPoints, isTouchOnly })).toBe(expected);
});
