import { SPACING, type Tone, TOUCH_TARGET } from '@virage/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Touchable } from './Touchable.tsx';
import { Typography } from './Typography.tsx';
import { useIsLargeText } from './useIsLargeText.ts';

interface ListItemProps {
  title: string;
  subtitle?: string;
  /** Omitted in large text, so it must not be the only signal. */
  icon?: IconName;
  iconTone?: Tone;
  /** Ends the row, or in large text stands below the subtitle. A string is supporting text. */
  trailing?: ReactNode;
  /** A switch or an icon that ends the row at every text size. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** A control of its own beside the row, since controls must not nest. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListItem({
  title,
  subtitle,
  icon,
  iconTone,
  trailing,
  accessory,
  hasChevron,
  isDestructive,
  action,
  onPress,
}: ListItemProps) {
  const trailingText = typeof trailing === 'string' ? trailing : undefined;
  const isLargeText = useIsLargeText();
  const trailingElement =
    trailingText === undefined ? (
      trailing
    ) : (
      <Typography variant="detail" color="supportingText" style={!isLargeText && styles.value}>
        {trailingText}
      </Typography>
    );
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'error' : iconTone} />}
      <View style={styles.text}>
        <Typography numberOfLines={3} color={isDestructive ? 'errorForeground' : 'bodyText'}>
          {title}
        </Typography>
        {!!subtitle && (
          <Typography variant="detail" color="supportingText">
            {subtitle}
          </Typography>
        )}
        {isLargeText && !!trailing && <View style={styles.stackedValue}>{trailingElement}</View>}
      </View>
      {!isLargeText && trailingElement}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" color="supportingText" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, trailingText].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.driving,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  stackedValue: { alignItems: 'flex-start', paddingTop: SPACING.xxs },
});
