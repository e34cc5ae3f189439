import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, spacing} from '../../styles/theme';

interface HeroShortcutProps {
  icon: Icon;
  iconColor?: string;
  label: string;
  detail: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function HeroShortcut({
  icon,
  iconColor = colors.lilac,
  label,
  detail,
  accessibilityLabel = label,
  onPress,
}: HeroShortcutProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.shortcut}>
      <Glyph icon={icon} size={20} color={iconColor} />
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color={colors.textSupporting}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: {flexShrink: 1},
});
