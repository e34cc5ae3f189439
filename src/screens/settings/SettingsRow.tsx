import type {Icon} from '@solar-icons/react-native/lib/types';
import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {Toggle} from '../../components/Toggle';
import {Touchable} from '../../components/Touchable';
import {colors, spacing} from '../../styles/theme';

export function RowGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(children, (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface LinkRowProps {
  icon: Icon;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function LinkRow({
  icon,
  label,
  value,
  isDestructive = false,
  onPress,
}: LinkRowProps): ReactElement {
  const color = isDestructive ? colors.error : colors.text;
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={styles.row}>
      <Glyph icon={icon} color={color} />
      <Text color={color} style={styles.label}>
        {label}
      </Text>
      {value && (
        <Text
          variant="caption"
          color={colors.textSupporting}
          numberOfLines={1}
          style={styles.value}>
          {value}
        </Text>
      )}
      {!isDestructive && <Glyph icon={AltArrowRightIcon} size={18} color={colors.textSupporting} />}
    </Touchable>
  );
}

export interface ToggleSettingProps {
  icon: Icon;
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({icon, description, ...toggle}: ToggleSettingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Glyph icon={icon} />
      <View style={styles.label}>
        <Text>{toggle.label}</Text>
        <Text variant="caption" color={colors.textSupporting}>
          {description}
        </Text>
      </View>
      <Toggle {...toggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 0, paddingVertical: spacing.xs},
  divider: {height: 1, backgroundColor: colors.glass},
  row: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flex: 1, paddingVertical: spacing.sm},
  value: {maxWidth: '40%'},
});
