import {type ReactNode, useState} from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SpringPressable({onPress, style, ...props}: SpringPressableProps) {
  const [scale] = useState(() => new Animated.Value(1));

  function animateScale(toValue: number) {
    Animated.spring(scale, {toValue, speed: 50, bounciness: 4, useNativeDriver: true}).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={() => onPress?.()}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, {transform: [{scale}]}]}
    />
  );
}
