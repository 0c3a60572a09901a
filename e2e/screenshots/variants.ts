import { type Language, LANGUAGES } from '@virage/contracts';

export const THEMES = ['day', 'night'] as const;

/** A small Android phone, a large iPhone with a notch, and a desktop window for the website. */
export const DEVICES = {
  '360x640': { width: 360, height: 640, insets: { top: 24, bottom: 16 }, keyboardHeight: 260 },
  '430x932': { width: 430, height: 932, insets: { top: 59, bottom: 34 }, keyboardHeight: 346 },
  '1280x800': { width: 1280, height: 800, insets: { top: 0, bottom: 0 }, keyboardHeight: 0 },
};

/** What stays fixed during one run of a scenario. The theme is switched at each screen. */
export interface Variant {
  language: Language;
  size: keyof typeof DEVICES;
  fontScale: number;
}

function createVariants(displays: Omit<Variant, 'language'>[]): Variant[] {
  return LANGUAGES.flatMap((language) => displays.map((display) => ({ language, ...display })));
}

/** Large text is tried on the small phone only, where it has the least room. */
export const PHONE_VARIANTS = createVariants([
  { size: '360x640', fontScale: 1 },
  { size: '360x640', fontScale: 1.5 },
  { size: '430x932', fontScale: 1 },
]);

export const DESKTOP_VARIANTS = createVariants([{ size: '1280x800', fontScale: 1 }]);

export function getVariantName({ language, size, fontScale }: Variant): string {
  return `${language}-${size}-font-${fontScale}`;
}
