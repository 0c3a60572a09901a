import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@virage/theme';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { Touchable } from './Touchable.tsx';
import { Typography } from './Typography.tsx';
import { useIsLargeText } from './useIsLargeText.ts';

interface SegmentedControlProps<Value> {
  label: string;
  /** `tab` switches between views, and `radio` chooses a setting. */
  role: 'tab' | 'radio';
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** Four labels fit one line of a small phone up to this scale. */
const CROWDED_MAX_FONT_SCALE = 1.2;

export function SegmentedControl<Value extends string>({
  label,
  role,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isCrowded = options.length > 3;
  const hasEqualWidths = !useIsLargeText() && !isCrowded;
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role={role}
            aria-label={getOptionLabel(option)}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            style={[
              styles.segment,
              hasEqualWidths && styles.equalWidth,
              isSelected && styles.selected,
            ]}
            onPress={() => onChange(option)}
          >
            <Typography
              variant="detail"
              weight="medium"
              color={isSelected ? 'selectionForeground' : 'supportingText'}
              maxFontSizeMultiplier={isCrowded ? CROWDED_MAX_FONT_SCALE : undefined}
            >
              {getOptionLabel(option)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBackground,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.standard,
    minWidth: TOUCH_TARGET.standard,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.inputBackground,
  },
  equalWidth: { flexBasis: 0 },
  selected: { borderColor: colors.actionBackground, backgroundColor: colors.cardBackground },
}));
