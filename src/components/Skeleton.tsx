import type {ReactElement} from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

import {useAdapters} from '../hooks/useAppContext';
import {colors, radii, withOpacity} from '../styles/theme';

const SWEEP_COLORS = [0, 0.06, 0].map(opacity => withOpacity(colors.text, opacity));

interface SkeletonProps {
  width: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

export function Skeleton({width, height, radius = radii.md}: SkeletonProps): ReactElement {
  const {Gradient} = useAdapters();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[styles.block, {width, height, borderRadius: radius}]}>
      {!isMotionReduced && (
        <Animated.View style={[StyleSheet.absoluteFill, animations.sweep]}>
          <Gradient colors={SWEEP_COLORS} direction="horizontal" style={StyleSheet.absoluteFill} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({block: {backgroundColor: colors.skeleton, overflow: 'hidden'}});

const animations = css.create({
  sweep: {
    animationName: {
      from: {transform: [{translateX: '-100%'}]},
      to: {transform: [{translateX: '100%'}]},
    },
    animationDuration: 1300,
    animationIterationCount: 'infinite',
  },
});
