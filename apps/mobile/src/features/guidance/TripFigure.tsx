import { View } from 'react-native';

import { DrivingText } from './DrivingText.tsx';

export function TripFigure({ value, caption }: { value: string; caption: string }) {
  return (
    <View>
      <DrivingText variant="title">{value}</DrivingText>
      <DrivingText variant="detail" color="supportingText">
        {caption}
      </DrivingText>
    </View>
  );
}
