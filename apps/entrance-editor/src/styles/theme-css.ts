import {
  COLORS,
  ICON_SIZE,
  ICON_TILE_SIZE,
  PIN_SIZE,
  RADIUS,
  SIDE_PANEL_WIDTH,
  SPACING,
  TEXT_SIZES,
  TOUCH_TARGET,
} from '@virage/theme';

const ROOT_FONT_SIZE_PX = 16;

/** Declares the design tokens as CSS variables, such as `--color-bodyText` and `--spacing-md`. */
export function createThemeCss(): string {
  const fonts = Object.entries(TEXT_SIZES).map(
    ([name, { fontSize, lineHeight }]): [string, string] => [
      name,
      `${fontSize / ROOT_FONT_SIZE_PX}rem/${lineHeight / fontSize} Inter, sans-serif`,
    ],
  );
  const sizes = {
    control: TOUCH_TARGET.standard,
    icon: ICON_SIZE.medium,
    iconTile: ICON_TILE_SIZE,
    pin: PIN_SIZE.medium,
    sidePanel: SIDE_PANEL_WIDTH + 2 * SPACING.gutter,
  };
  return `
    :root {
      ${declareVariables('color', COLORS.day)}
      ${declareVariables('spacing', SPACING)}
      ${declareVariables('radius', RADIUS)}
      ${declareVariables('size', sizes)}
      ${declareVariables('font', Object.fromEntries(fonts))}
    }
    @media (prefers-color-scheme: dark) {
      :root { ${declareVariables('color', COLORS.night)} }
    }`;
}

function declareVariables(prefix: string, tokens: Record<string, string | number>): string {
  return Object.entries(tokens)
    .map(
      ([name, value]) => `--${prefix}-${name}: ${value}${typeof value === 'number' ? 'px' : ''};`,
    )
    .join('');
}
