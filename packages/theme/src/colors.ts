const SHARED_COLORS = {
  headerBackground: '#172033',
  headerInsetBackground: '#232F47',
  headerText: '#FFFFFF',
  headerSupportingText: '#A9BCF5',
  trafficFree: '#10B981',
  trafficSlow: '#F2A93B',
  trafficJam: '#CC3B35',
  speedSignBackground: '#FFFFFF',
  speedSignText: '#172033',
  markerOutline: '#FFFFFF',
  sheetShadow: '#0E142229',
  modalBackdrop: '#0E142299',
};

const DAY_COLORS = {
  ...SHARED_COLORS,
  actionBackground: '#3566EE',
  actionForeground: '#FFFFFF',
  selectionBackground: '#E9EFFF',
  selectionForeground: '#2F59D6',
  screenBackground: '#F5F7FB',
  cardBackground: '#FFFFFF',
  inputBackground: '#EDF1F7',
  bodyText: '#172033',
  supportingText: '#5B6577',
  dividerLine: '#DCE3EF',
  successBackground: '#E7F8F1',
  successForeground: '#06573D',
  warningBackground: '#FBEFD9',
  warningForeground: '#7A4B0B',
  errorBackground: '#FCEAEA',
  errorForeground: '#8A211D',
  plainMarkerOutline: '#C9D2E3',
  toastBackground: '#172033',
  routeOutline: '#172033',
  alternativeRouteOutline: '#8793A8',
  alternativeTrafficFree: '#9BE0C6',
  alternativeTrafficSlow: '#F8D8A4',
  alternativeTrafficJam: '#E8A19E',
};

export type ThemeColors = typeof DAY_COLORS;
export type ThemeName = 'day' | 'night';

export const COLORS: Record<ThemeName, ThemeColors> = {
  day: DAY_COLORS,
  night: {
    ...SHARED_COLORS,
    actionBackground: '#7FA0FF',
    actionForeground: '#0E1422',
    selectionBackground: '#22335E',
    selectionForeground: '#7FA0FF',
    screenBackground: '#0E1422',
    cardBackground: '#172033',
    inputBackground: '#232F47',
    bodyText: '#F2F5FB',
    supportingText: '#A3AFC6',
    dividerLine: '#2E3B57',
    successBackground: '#0F3B2E',
    successForeground: '#8FE6C4',
    warningBackground: '#43300F',
    warningForeground: '#FFD592',
    errorBackground: '#4A1D1B',
    errorForeground: '#FFB4B0',
    plainMarkerOutline: '#66738C',
    toastBackground: '#3A4A6B',
    routeOutline: '#060A12',
    alternativeRouteOutline: '#66738C',
    alternativeTrafficFree: '#14614D',
    alternativeTrafficSlow: '#7D5E2E',
    alternativeTrafficJam: '#75292C',
  },
};

export type ColorName = keyof ThemeColors;

/** The tinted backgrounds of badges, icon tiles and notices, each with its text colour. */
export const TONE_COLORS = {
  neutral: { background: 'inputBackground', foreground: 'supportingText' },
  accent: { background: 'selectionBackground', foreground: 'selectionForeground' },
  success: { background: 'successBackground', foreground: 'successForeground' },
  warning: { background: 'warningBackground', foreground: 'warningForeground' },
  error: { background: 'errorBackground', foreground: 'errorForeground' },
} as const;
export type Tone = keyof typeof TONE_COLORS;

export const TRAFFIC_COLORS = {
  free: 'trafficFree',
  slow: 'trafficSlow',
  jam: 'trafficJam',
} as const;

export const ALTERNATIVE_TRAFFIC_COLORS = {
  free: 'alternativeTrafficFree',
  slow: 'alternativeTrafficSlow',
  jam: 'alternativeTrafficJam',
} as const;
