import {type ReactElement, useRef, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';

import {createAdjustableProps} from '../../components/createAdjustableProps';
import {clamp} from '../../domain/clamp';
import {formatPlaybackTime} from '../../domain/trailer';
import {colors, radii, sizes} from '../../styles/theme';

const THUMB_DIAMETER = 12;
const ACCESSIBILITY_STEP_SECONDS = 5;

interface SeekBarProps {
  /** In seconds, like `duration`. */
  position: number;
  duration: number;
  onSeek: (position: number) => void;
}

/** Follows the finger during a drag, and seeks once on release. */
export function SeekBar({position, duration, onSeek}: SeekBarProps): ReactElement {
  const [width, setWidth] = useState(1);
  const [dragPosition, setDragPosition] = useState<number | null>(null);
  // On Android `locationX` is relative to the view under the finger, which changes during a drag.
  const originXRef = useRef(0);

  function getTouchPosition({nativeEvent}: GestureResponderEvent): number {
    return clamp((nativeEvent.pageX - originXRef.current) / width, 0, 1) * duration;
  }

  function startDrag(event: GestureResponderEvent): boolean {
    originXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragPosition(getTouchPosition(event));
    // True keeps Android's scroll view from intercepting the drag.
    return true;
  }

  function finishDrag(event: GestureResponderEvent): void {
    setDragPosition(null);
    onSeek(getTouchPosition(event));
  }

  function seekByStep(step: number): void {
    onSeek(clamp(position + step * ACCESSIBILITY_STEP_SECONDS, 0, duration));
  }

  const progress = duration > 0 ? clamp((dragPosition ?? position) / duration, 0, 1) : 0;
  return (
    <View
      {...createAdjustableProps(seekByStep)}
      aria-label="Trailer position"
      aria-valuemin={0}
      aria-valuemax={Math.floor(duration)}
      aria-valuenow={Math.floor(position)}
      aria-valuetext={`${formatPlaybackTime(position)} of ${formatPlaybackTime(duration)}`}

      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={event => setDragPosition(getTouchPosition(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDragPosition(null)}
      style={styles.target}>
      <View style={styles.track}>
        <View style={[styles.fill, {width: progress * width}]} />
        <View style={[styles.thumb, dragPosition !== null && styles.draggedThumb]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {flex: 1, height: sizes.touchTarget, justifyContent: 'center'},
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
    pointerEvents: 'none',
  },
  fill: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.text},
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    marginLeft: -THUMB_DIAMETER / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  draggedThumb: {transform: [{scale: 1.5}]},
});
