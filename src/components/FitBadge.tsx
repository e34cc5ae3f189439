import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors, radii} from '../styles/theme';
import {Text} from './Text';

const STRONG_FIT = 70;

interface FitBadgeProps {
  fit: number;
  style?: StyleProp<ViewStyle>;
}

export function FitBadge({fit, style}: FitBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="label"
        color={fit >= STRONG_FIT ? colors.success : colors.warning}>{`${fit}% fit`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.floating,
  },
});
