import { SPACING } from '@virage/theme';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';
import type { IconName } from './Icon.tsx';
import { ListItem } from './ListItem.tsx';
import { Typography } from './Typography.tsx';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  /** Longer text, below the row and at its full width. */
  note?: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row takes the touch, since the platform's switch is smaller than a touch target. */
export function SwitchRow({ note, isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  // React Native for Web takes the colour of the thumb's on state from a second property.
  const thumbColors = { thumbColor: colors.headerText, activeThumbColor: colors.headerText };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <ListItem
        {...rowProps}
        accessory={
          <Switch
            aria-label={rowProps.title}
            value={isOn}
            trackColor={{ false: colors.alternativeRouteOutline, true: colors.actionBackground }}
            {...thumbColors}
            style={styles.control}
            onValueChange={onChange}
          />
        }
      />
      {!!note && (
        <Typography variant="detail" color="supportingText" style={styles.note}>
          {note}
        </Typography>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: SPACING.sm },
  control: { alignSelf: 'center' },
});
