import { type Language, LANGUAGES } from '@virage/contracts';
import type { ThemeName } from '@virage/theme';

/** A small Android phone, and a large iPhone with a notch. */
export const DEVICES = {
  '360x640': { width: 360, height: 640, insets: { top: 24, bottom: 16 }, keyboardHeight: 260 },
  '430x932': { width: 430, height: 932, insets: { top: 59, bottom: 34 }, keyboardHeight: 346 },
};

export interface Variant {
  theme: ThemeName;
  language: Language;
  size: keyof typeof DEVICES;
  fontScale: number;
}

/** Large text is tried on the small phone only, where it has the least room. */
const DISPLAYS = [
  { size: '360x640', fontScale: 1 },
  { size: '360x640', fontScale: 1.5 },
  { size: '430x932', fontScale: 1 },
] as const;

export const VARIANTS: Variant[] = (['day', 'night'] as const).flatMap((theme) =>
  LANGUAGES.flatMap((language) => DISPLAYS.map((display) => ({ theme, language, ...display }))),
);

export function getVariantName({ theme, language, size, fontScale }: Variant): string {
  return `${theme}-${language}-${size}-font-${fontScale}`;
}
