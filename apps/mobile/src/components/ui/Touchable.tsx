import { OPACITY, PRESS_FEEDBACK_MS } from '@virage/theme';
import { type ReactNode, use, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MinTouchTargetContext } from './touch-target.ts';

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
}

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const minSize = use(MinTouchTargetContext);
  const enabledOpacity = isPressed ? OPACITY.pressed : 1;

  return (
    <ReanimatedPressable
      role="button"
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        minSize !== undefined && { minWidth: minSize, minHeight: minSize },
        {
          opacity: pressableProps.disabled ? OPACITY.disabled : enabledOpacity,
          transitionProperty: 'opacity',
          transitionDuration: isMotionReduced ? 0 : PRESS_FEEDBACK_MS,
        },
      ]}
      {...pressableProps}
    />
  );
}
