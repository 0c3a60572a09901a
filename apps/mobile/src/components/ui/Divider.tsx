import { BORDER_WIDTH } from '@virage/theme';
import { View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: BORDER_WIDTH.hairline, backgroundColor: colors.dividerLine }} />;
}
