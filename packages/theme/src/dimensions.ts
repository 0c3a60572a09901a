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

export const PRESS_FEEDBACK_MS = 150;
