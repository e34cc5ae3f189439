import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

interface FadeInProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades and raises its content on mount. With reduced motion it only fades. */
export function FadeIn({children, style}: FadeInProps): ReactElement {
  const animation = useReducedMotion() ? animations.fade : animations.rise;
  return <Animated.View style={[animation, style]}>{children}</Animated.View>;
}

const animations = css.create({
  fade: {animationName: {from: {opacity: 0}}, animationDuration: 300},
  rise: {
    animationName: {from: {opacity: 0, transform: [{translateY: 15}]}},
    animationDuration: 300,
    animationTimingFunction: 'ease-out',
  },
});
