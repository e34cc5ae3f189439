import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {colors, radii, sizes} from '../styles/theme';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({label, value, onChange}: ToggleProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : 150;
  const transform = [{translateX: value ? THUMB_TRAVEL : 0}];
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, {transform, transitionDuration}]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  track: {width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.selected},
  trackOn: {backgroundColor: colors.buttonStart},
  thumb: {width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text},
});
