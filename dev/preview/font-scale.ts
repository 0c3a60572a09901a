import { TEXT_SIZES } from '@virage/theme';
import { Dimensions } from 'react-native';

const MAX_SCALES = [1, 1.1, 1.15, 1.2, 1.25, 1.3, 1.4];

/**
 * Stands in for the system font scale, which a browser lacks: layouts read it from `Dimensions`, and
 * each text grows up to the maximum scale in its test id.
 */
export function applyFontScale(fontScale: number): void {
  const setFontScale = () => void (Dimensions.get('window').fontScale = fontScale);
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  const limitRules = MAX_SCALES.map(
    (maxScale) =>
      `[data-testid="max-font-scale-${maxScale}"] { --font-scale: ${Math.min(maxScale, fontScale)} }`,
  );
  const sizeRules = Object.values(TEXT_SIZES).map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"][style*="Inter_"] {
        font-size: calc(${fontSize}px * var(--font-scale, ${fontScale})) !important;
        line-height: calc(${lineHeight}px * var(--font-scale, ${fontScale})) !important;
      }`,
  );
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync([...limitRules, ...sizeRules].join('\n'));
  document.adoptedStyleSheets.push(styleSheet);
}
