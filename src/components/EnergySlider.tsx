import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {clamp} from '../domain/clamp';
import {useAdapters} from '../hooks/useAppContext';
import {colors, radii, sizes} from '../styles/theme';
import {createAdjustableProps} from './createAdjustableProps';
import {Text} from './Text';

const ENERGY_NAMES = ['Half asleep', 'Easygoing', 'Steady', 'Lively', 'Wired'];
const MAX_ENERGY = ENERGY_NAMES.length;
const THUMB_SIZE = 28;
const TRACK_HEIGHT = 10;

interface EnergySliderProps {
  energy: number;
  onChange: (energy: number) => void;
}

export function EnergySlider({energy, onChange}: EnergySliderProps): ReactElement {
  const {Gradient, playHapticTick} = useAdapters();
  const valueText = `${energy} · ${ENERGY_NAMES[energy - 1]}`;

  function changeEnergy(value: number): void {
    const nextEnergy = clamp(Math.round(value), 1, MAX_ENERGY);
    if (nextEnergy !== energy) {
      playHapticTick();
      onChange(nextEnergy);
    }
  }

  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <Text variant="section">Energy</Text>
        <Text variant="caption" color={colors.textSupporting}>
          {valueText}
        </Text>
      </View>
      {/* The native slider would announce a percentage, so this view is the accessible control. */}
      <View
        {...createAdjustableProps(step => changeEnergy(energy + step))}
        aria-label="Energy"
        aria-valuemin={1}
        aria-valuemax={MAX_ENERGY}
        aria-valuenow={energy}
        aria-valuetext={valueText}

        style={styles.control}>
        <View style={styles.track}>
          <View style={styles.steps}>
            <Gradient
              colors={[colors.violet, colors.pink]}
              direction="horizontal"
              style={[styles.fill, {right: `${((MAX_ENERGY - energy) / (MAX_ENERGY - 1)) * 100}%`}]}
            />
            {ENERGY_NAMES.map(name => (
              <View key={name} style={styles.tick} />
            ))}
          </View>
        </View>
        <View aria-hidden>
          <Slider
            testID="energy-slider"
            value={energy}
            minimumValue={1}
            maximumValue={MAX_ENERGY}
            step={1}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={colors.text}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            onValueChange={changeEnergy}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  control: {height: sizes.touchTarget, justifyContent: 'center'},
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  steps: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: THUMB_SIZE / 2,
  },
  fill: {position: 'absolute', top: 0, bottom: 0, left: -THUMB_SIZE / 2},
  tick: {width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.selectedBorder},
});
