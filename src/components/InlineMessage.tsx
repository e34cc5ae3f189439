import {DangerCircleIcon} from '@solar-icons/react-native/linear/danger-circle';
import {InfoCircleIcon} from '@solar-icons/react-native/linear/info-circle';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors, radii, sizes, spacing, withOpacity} from '../styles/theme';
import {Glyph} from './Glyph';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface InlineMessageProps {
  message: string;
  tone?: 'warning' | 'info';
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

/** A message beside the input or list that it concerns, announced when it appears. */
export function InlineMessage({
  message,
  tone = 'warning',
  action,
  style,
}: InlineMessageProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  const isWarning = tone === 'warning';
  return (
    <View
      role={isWarning ? 'alert' : 'status'}
      style={[styles.container, isWarning && styles.warning, style]}>
      <Glyph
        icon={isWarning ? DangerCircleIcon : InfoCircleIcon}
        size={18}
        color={isWarning ? colors.warning : colors.textSupporting}
      />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={isWarning ? colors.warning : colors.lilac}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    backgroundColor: colors.glass,
  },
  warning: {backgroundColor: withOpacity(colors.warning, 0.14)},
  message: {flex: 1, paddingVertical: spacing.sm},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
