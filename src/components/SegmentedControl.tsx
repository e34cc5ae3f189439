import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLayoutNarrow} from '../hooks/useIsLayoutNarrow';
import {colors, glassSurface, radii, sizes, spacing} from '../styles/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const widthStyle = useIsLayoutNarrow() ? styles.contentWidth : styles.equalWidth;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.target, widthStyle]}>
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <Text variant="label" centered>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {...glassSurface, flexDirection: 'row', borderRadius: radii.pill},
  equalWidth: {flex: 1},
  contentWidth: {flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget},
  target: {minHeight: sizes.touchTarget, padding: spacing.xs},
  segment: {flexGrow: 1, justifyContent: 'center', borderRadius: radii.pill},
  selected: {backgroundColor: colors.selected},
});
