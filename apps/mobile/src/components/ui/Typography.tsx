import { type ColorName, FONT_FAMILIES, TEXT_SIZES } from '@virage/theme';
import { use } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';
import { MaxFontScaleContext } from './font-scale.ts';

type Variant = keyof typeof TEXT_SIZES;

const HEADING_VARIANTS: Variant[] = ['headline', 'title', 'subtitle'];

/** Headlines grow less than other text, as they do in both systems' own large type. */
const MAX_HEADLINE_FONT_SCALE = 1.2;

interface TypographyProps extends TextProps {
  variant?: Variant;
  color?: ColorName;
  /** Headings default to `medium`, other text to `regular`. */
  weight?: keyof typeof FONT_FAMILIES;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'paragraph',
  color = 'bodyText',
  weight = HEADING_VARIANTS.includes(variant) ? 'medium' : 'regular',
  align,
  style,
  maxFontSizeMultiplier: ownMaxScale = variant === 'headline' ? MAX_HEADLINE_FONT_SCALE : undefined,
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  const maxScale = Math.min(use(MaxFontScaleContext), ownMaxScale ?? Infinity);
  const maxFontSizeMultiplier = Number.isFinite(maxScale) ? maxScale : undefined;
  const textStyle = { color: colors[color], fontFamily: FONT_FAMILIES[weight], textAlign: align };
  const { fontSize, lineHeight } = TEXT_SIZES[variant];
  // With a fixed `lineHeight`, iOS can shrink fitted text to 4 pt.
  const heightStyle = textProps.adjustsFontSizeToFit ? { minHeight: lineHeight } : { lineHeight };
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      testID={maxFontSizeMultiplier ? `max-font-scale-${maxFontSizeMultiplier}` : undefined}
      style={[{ fontSize }, heightStyle, textStyle, style]}
      {...textProps}
    />
  );
}
