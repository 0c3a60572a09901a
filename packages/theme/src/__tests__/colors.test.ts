import { describe, expect, test } from 'vitest';

import { COLORS, TONE_COLORS } from '../colors.ts';

const TEXT_PAIRS = [
  ...['screenBackground', 'cardBackground', 'inputBackground', 'selectionBackground'].flatMap(
    (background) =>
      ['bodyText', 'supportingText', 'selectionForeground', 'warningForeground'].map(
        (foreground) => ({ foreground, background }),
      ),
  ),
  ...Object.values(TONE_COLORS),
  { foreground: 'actionForeground', background: 'actionBackground' },
  { foreground: 'headerSupportingText', background: 'headerInsetBackground' },
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['day', 'night'])('%s theme', (themeName) => {
  test.each(TEXT_PAIRS)('$foreground on $background has a contrast of 4.5', (pair) => {
    const luminances = Object.values(pair).map(
      (name) => getLuminance(COLORS[themeName][name]) + 0.05,
    );
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
