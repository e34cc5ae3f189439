import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

import {colors, radii, typography} from '../styles/theme';

const DOT_DELAYS_MS = [0, 160, 320];

/** Three pulsing dots, one line of body text tall. */
export function TypingIndicator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label="Writing a reply" style={styles.row}>
      {DOT_DELAYS_MS.map(animationDelay => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && {...animations.pulse, animationDelay}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {height: typography.body.lineHeight, flexDirection: 'row', alignItems: 'center', gap: 5},
  dot: {width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.lilac},
});

const animations = css.create({
  pulse: {
    animationName: {from: {opacity: 1}, to: {opacity: 0.3}},
    animationDuration: 480,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
