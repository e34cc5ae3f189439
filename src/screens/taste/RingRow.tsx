import {LockKeyholeMinimalisticIcon} from '@solar-icons/react-native/bold/lock-keyhole-minimalistic';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {colors, spacing, withOpacity} from '../../styles/theme';
import {RINGS, type RingValues} from './tasteRings';

const DIAMETER = 92;
const STROKE_WIDTH = 9;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SWEEP_DURATION_MS = 800;
const CIRCLE = {cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ArcProps {
  value: number;
  color: string;
  isStatic: boolean;
}

function Arc({value, color, isStatic}: ArcProps): ReactElement {
  const finalOffset = CIRCUMFERENCE * (1 - value / 100);
  const offset = useSharedValue(isStatic ? finalOffset : CIRCUMFERENCE);
  const animatedProps = useAnimatedProps(() => ({strokeDashoffset: offset.get()}));
  // With reduced motion, `withTiming` jumps to the final value.
  useEffect(
    () =>
      offset.set(
        withTiming(finalOffset, {duration: SWEEP_DURATION_MS, easing: Easing.out(Easing.cubic)}),
      ),
    [offset, finalOffset],
  );
  return (
    <AnimatedCircle
      {...CIRCLE}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
}

interface RingRowProps {
  values: RingValues;
  /** Turns off the sweep and font scaling, for an exported image. */
  isStatic?: boolean;
}

export function RingRow({values, isStatic = false}: RingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {RINGS.map(({key, label, color}) => {
        const value = values[key];
        return (
          <View
            key={key}
            accessible
            role="img"
            aria-label={`${label}: ${value === undefined ? 'locked' : `${value} out of 100`}`}
            style={styles.ring}>
            <View style={styles.dial}>
              <View style={styles.drawing}>
                <Svg width={DIAMETER} height={DIAMETER}>
                  <Circle {...CIRCLE} stroke={withOpacity(color, 0.16)} />
                  {value !== undefined && value > 0 && (
                    <Arc value={value} color={color} isStatic={isStatic} />
                  )}
                </Svg>
              </View>
              {value === undefined ? (
                <Glyph icon={LockKeyholeMinimalisticIcon} size={24} color={color} />
              ) : (
                <Text variant="screenTitle" allowFontScaling={false}>
                  {value}
                </Text>
              )}
            </View>
            <Text
              variant="caption"
              color={colors.textSupporting}
              centered
              allowFontScaling={!isStatic}
              maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignSelf: 'stretch'},
  ring: {flex: 1, alignItems: 'center', gap: spacing.sm},
  dial: {width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center'},
  // An SVG circle starts at three o'clock.
  drawing: {...StyleSheet.absoluteFill, transform: [{rotate: '-90deg'}]},
});
