import { type ColorName, FONT_FAMILIES, TEXT_SIZES } from '@virage/theme';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';

type Variant = keyof typeof TEXT_SIZES;

const HEADING_VARIANTS: Variant[] = ['headline', 'title', 'subtitle'];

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
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  const textStyle = { color: colors[color], fontFamily: FONT_FAMILIES[weight], textAlign: align };
  return <Text style={[TEXT_SIZES[variant], textStyle, style]} {...textProps} />;
}
