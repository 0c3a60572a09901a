import { RADIUS } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { IconButton } from './IconButton.tsx';
import { Typography } from './Typography.tsx';

interface StepperProps {
  label: string;
  /** From 0 to `maxValue`. */
  value: number;
  valueText: string;
  maxValue: number;
  step: number;
  onChange: (value: number) => void;
}

/** Two buttons around a value, which are easier to hit in a car than a slider's thumb. */
export function Stepper({ label, value, valueText, maxValue, step, onChange }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('menu.settings.decrease', { name: label })}
        isDisabled={value <= 0}
        onPress={() => onChange(Math.max(0, value - step))}
      />
      <Typography weight="medium" aria-live="polite">
        {valueText}
      </Typography>
      <IconButton
        icon="add"
        label={t('menu.settings.increase', { name: label })}
        isDisabled={value >= maxValue}
        onPress={() => onChange(Math.min(maxValue, value + step))}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBackground,
  },
}));
