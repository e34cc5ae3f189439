import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {interpolate, type SharedValue, useAnimatedStyle} from 'react-native-reanimated';

import type {Swipe} from '../../domain/records';
import {colors, radii, spacing} from '../../styles/theme';
import {Text} from '../Text';
import {SWIPE_THRESHOLD} from './useCardMotion';

const STAMPS = {
  right: {label: 'SAVE', color: colors.success, sign: 1},
  left: {label: 'PASS', color: colors.pink, sign: -1},
};

interface SwipeStampProps {
  direction: Swipe['direction'];
  offsetX: SharedValue<number>;
}

/** Fades in as the card moves in `direction`, and is opaque at the threshold. */
export function SwipeStamp({direction, offsetX}: SwipeStampProps): ReactElement {
  const {label, color, sign} = STAMPS[direction];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      sign * offsetX.get(),
      [SWIPE_THRESHOLD / 4, SWIPE_THRESHOLD],
      [0, 1],
      'clamp',
    ),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, styles[direction], {borderColor: color}, fadeStyle]}>
      <Text variant="screenTitle" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: 64,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.md,
    backgroundColor: colors.floating,
  },
  right: {left: spacing.md, transform: [{rotate: '-12deg'}]},
  left: {right: spacing.md, transform: [{rotate: '12deg'}]},
  label: {letterSpacing: 2},
});
