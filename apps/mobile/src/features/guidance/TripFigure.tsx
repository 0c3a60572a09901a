import { DENSE_MAX_FONT_SCALE } from '@virage/theme';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../components/ui/Typography.tsx';

/** Three figures share one line, since a second line would take its height from the road. */
const SINGLE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: DENSE_MAX_FONT_SCALE,
};

export function TripFigure({ value, caption }: { value: string; caption: string }) {
  return (
    <View style={styles.figure}>
      <Typography {...SINGLE_LINE} variant="title">
        {value}
      </Typography>
      <Typography {...SINGLE_LINE} variant="detail" color="supportingText">
        {caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexShrink: 1 } });
