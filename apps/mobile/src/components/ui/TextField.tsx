import {
  BORDER_WIDTH,
  FIELD_HEIGHT,
  FONT_FAMILIES,
  RADIUS,
  SPACING,
  TEXT_SIZES,
} from '@virage/theme';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStylesHook, useTheme } from '../../hooks/theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Typography } from './Typography.tsx';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  icon?: IconName;
  variant?: keyof typeof TEXT_SIZES;
  /** Shown below the field while there is no `errorText`. */
  hint?: string;
  errorText?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  variant = 'paragraph',
  hint,
  errorText,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { name: themeName, colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const font = { fontFamily: FONT_FAMILIES.regular, fontSize: TEXT_SIZES[variant].fontSize };

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Typography variant="detail" weight="medium">
          {label}
        </Typography>
      )}
      <View style={[styles.field, isFocused && styles.focused, !!errorText && styles.invalid]}>
        {icon && <Icon name={icon} color="supportingText" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.supportingText}
          cursorColor={colors.actionBackground}
          keyboardAppearance={themeName === 'night' ? 'dark' : 'light'}
          style={[styles.input, font, !trailing && styles.inputAtEdge, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!errorText && (
        <Typography role="alert" variant="detail" color="errorForeground">
          {errorText}
        </Typography>
      )}
      {!errorText && !!hint && (
        <Typography variant="detail" color="supportingText">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.actionBackground },
  invalid: { borderColor: colors.errorForeground },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2 * BORDER_WIDTH.hairline,
    paddingVertical: SPACING.sm,
    color: colors.bodyText,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAtEdge: { paddingRight: SPACING.sm },
}));
