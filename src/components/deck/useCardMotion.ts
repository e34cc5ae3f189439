import {useCallback, useEffect} from 'react';
import type {ViewStyle} from 'react-native';
import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {CardOutcome} from '../../domain/deck';
import type {Swipe} from '../../domain/records';
import {useAdapters} from '../../hooks/useAppContext';

export const SWIPE_THRESHOLD = 96;
export const EXIT_DURATION_MS = 280;
/** How long a poster stays in view after blind mode reveals it. */
export const REVEAL_DURATION_MS = 1000;

const ACTIVATION_DISTANCE = 8;
/** A release counts at the position that its velocity would reach in this time. */
const FLING_PROJECTION_SECONDS = 0.15;
const MAX_TILT_DEGREES = 12;
const EXIT_OFFSETS = {right: {x: 480, y: 0}, left: {x: -480, y: 0}, seen: {x: 0, y: -160}};
const EXIT_TIMING = {duration: EXIT_DURATION_MS};
const FADE_TIMING = {...EXIT_TIMING, reduceMotion: ReduceMotion.Never};
const RETURN_SPRING = {duration: 350, dampingRatio: 0.7};

/** The pose of a card by its depth: on top, behind to the right, behind to the left, hidden. */
const DEPTHS = [0, 1, 2, 3];
const DEPTH_POSES = {
  shift: [0, 0.17, -0.17, 0],
  rotation: [0, 7, -7, 0],
  scale: [1, 0.86, 0.82, 0.7],
  opacity: [1, 1, 1, 0],
  shade: [0, 0.45, 0.6, 1],
};

interface CardMotionOptions {
  titleId: string;
  width: number;
  outcome: CardOutcome | null;
  /** The number of undecided cards above this one. */
  depth: number;
  /** Shared by all cards: how far the drag of the top card has raised the others, in depths. */
  lift: SharedValue<number>;
  isTop: boolean;
  revealsOnSave: boolean;
  onSwipe: (direction: Swipe['direction']) => void;
}

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface CardMotion {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  /** True when the current touch has moved the card, and so is not a tap. */
  isDragged: SharedValue<boolean>;
  cardStyle: AnimatedViewStyle;
  shadeStyle: AnimatedViewStyle;
}

function getSwipeDirection(translationX: number, velocityX: number): Swipe['direction'] | null {
  'worklet';
  const projectedX = translationX + velocityX * FLING_PROJECTION_SECONDS;
  // A card that is flung back across the centre returns; it does not count for the other side.
  if (Math.abs(projectedX) < SWIPE_THRESHOLD || projectedX * translationX <= 0) {
    return null;
  }
  return projectedX > 0 ? 'right' : 'left';
}

/** Moves one card on the UI thread: with the finger, out for an outcome, and back on undo. */
export function useCardMotion({
  titleId,
  width,
  outcome,
  depth,
  lift,
  isTop,
  revealsOnSave,
  onSwipe,
}: CardMotionOptions): CardMotion {
  const {playHapticTick} = useAdapters();
  const isMotionReduced = useReducedMotion();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const opacity = useSharedValue(outcome ? 0 : 1);
  const isDragged = useSharedValue(false);
  // A button can decide the card under a finger, whose drag must then no longer move it.
  const isLeaving = useSharedValue(outcome !== null);
  const animatedDepth = useSharedValue(depth);
  useEffect(() => animatedDepth.set(withTiming(depth, EXIT_TIMING)), [animatedDepth, depth]);

  const animateTo = useCallback(
    (target: CardOutcome | null): void => {
      'worklet';
      isLeaving.set(target !== null);
      if (target === null) {
        offsetX.set(withSpring(0, RETURN_SPRING));
        offsetY.set(withSpring(0, RETURN_SPRING));
        opacity.set(withTiming(1, FADE_TIMING));
        return;
      }
      const {x, y} = EXIT_OFFSETS[target];
      const delayMs = target === 'right' && revealsOnSave ? REVEAL_DURATION_MS : 0;
      opacity.set(withDelay(delayMs, withTiming(0, FADE_TIMING), ReduceMotion.Never));
      if (!isMotionReduced) {
        const exit = withTiming(x, EXIT_TIMING);
        const recentre = withTiming(0, EXIT_TIMING);
        offsetX.set(
          delayMs > 0 ? withSequence(recentre, withDelay(delayMs - EXIT_DURATION_MS, exit)) : exit,
        );
        offsetY.set(withTiming(y, EXIT_TIMING));
      }
    },
    [isLeaving, isMotionReduced, offsetX, offsetY, opacity, revealsOnSave],
  );
  useEffect(() => animateTo(outcome), [animateTo, outcome]);

  const gesture = usePanGesture({
    testID: `pan-${titleId}`,
    enabled: isTop,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: () => {
      isDragged.set(false);
    },
    onActivate: () => {
      isDragged.set(true);
    },
    onUpdate: ({translationX, translationY}) => {
      if (isLeaving.get()) {
        return;
      }
      const progress = Math.min(1, Math.abs(translationX) / SWIPE_THRESHOLD);
      if (progress === 1 && Math.abs(offsetX.get()) < SWIPE_THRESHOLD) {
        scheduleOnRN(playHapticTick);
      }
      offsetX.set(translationX);
      offsetY.set(translationY);
      lift.set(isMotionReduced ? 0 : progress / 2);
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      lift.set(withTiming(0, EXIT_TIMING));
      if (isLeaving.get()) {
        return;
      }
      const direction = canceled ? null : getSwipeDirection(translationX, velocityX);
      animateTo(direction);
      if (direction) {
        scheduleOnRN(onSwipe, direction);
      }
    },
  });

  const cardStyle = useAnimatedStyle<ViewStyle>(() => {
    const getPose = (values: number[]): number =>
      interpolate(animatedDepth.get() - lift.get(), DEPTHS, values, 'clamp');
    const tilt = interpolate(
      offsetX.get(),
      [-width, width],
      [-MAX_TILT_DEGREES, MAX_TILT_DEGREES],
      'clamp',
    );
    return {
      opacity: opacity.get() * getPose(DEPTH_POSES.opacity),
      transform: [
        {translateX: offsetX.get() + getPose(DEPTH_POSES.shift) * width},
        {translateY: offsetY.get()},
        {rotate: `${getPose(DEPTH_POSES.rotation) + (isMotionReduced ? 0 : tilt)}deg`},
        {scale: getPose(DEPTH_POSES.scale)},
      ],
    };
  });
  const shadeStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: interpolate(animatedDepth.get() - lift.get(), DEPTHS, DEPTH_POSES.shade, 'clamp'),
  }));

  return {gesture, offsetX, isDragged, cardStyle, shadeStyle};
}
