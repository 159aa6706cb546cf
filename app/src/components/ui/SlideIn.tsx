import {useEffect, useState} from 'react';
import {Animated, Easing, type ViewProps} from 'react-native';

interface SlideInProps extends ViewProps {
  /** The vertical offset at mount; negative starts above. */
  initialOffset: number;
}

export function SlideIn({initialOffset, style, ...props}: SlideInProps) {
  const [translateY] = useState(() => new Animated.Value(initialOffset));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return <Animated.View {...props} style={[style, {transform: [{translateY}]}]} />;
}
