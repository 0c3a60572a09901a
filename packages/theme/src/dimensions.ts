export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, gutter: 20, lg: 24, xl: 32 } as const;

export const RADIUS = { control: 8, card: 12, sheet: 16, header: 24, round: 999 } as const;

export const TOUCH_TARGET = { standard: 48, driving: 56, go: 72 } as const;

export const TEXT_SIZES = {
  headline: { fontSize: 34, lineHeight: 41 },
  title: { fontSize: 22, lineHeight: 28 },
  subtitle: { fontSize: 18, lineHeight: 24 },
  paragraph: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 19 },
  footnote: { fontSize: 12, lineHeight: 16 },
} as const;

/** A title does not scroll, so each of its lines takes height from the content. */
export const MAX_TITLE_FONT_SCALE = 1.2;

export const PRESS_FEEDBACK_MS = 150;

export const SHEET_SPRING = {
  damping: 32,
  stiffness: 320,
  mass: 1,
  overshootClamping: true,
} as const;

export const FONT_FAMILIES = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' } as const;

export const BORDER_WIDTH = { hairline: 1, emphasis: 2 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

export const ICON_SIZE = { small: 16, medium: 20, large: 24, huge: 32 } as const;

export const PIN_SIZE = { small: 26, medium: 32, large: 44 } as const;

export const PIN_CAPTION_SIZE = { width: 96, height: 32 } as const;

export const ROUTE_LINE_WIDTH = {
  selected: { fill: 7, outline: 11 },
  alternative: { fill: 5, outline: 8 },
} as const;

export const ICON_TILE_SIZE = 36;
export const FIELD_HEIGHT = 52;
export const CHIP_MAX_WIDTH = 220;
export const TAB_BAR_HEIGHT = 64;

/** The width of sheets and panels in landscape. */
export const SIDE_PANEL_WIDTH = 360;

/** Clears the tab bar, and the bar at the bottom of Guidance. */
export const TOAST_BOTTOM_OFFSET = 104;
