import { SPACING } from '@virage/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/ui/Icon.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';

interface SettingFieldProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A row with its control below it, at the card's full width. */
export function SettingField({ children, ...rowProps }: SettingFieldProps) {
  return (
    <View style={styles.field}>
      <ListItem {...rowProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: SPACING.md } });
