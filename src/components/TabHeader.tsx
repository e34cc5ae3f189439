import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../styles/theme';
import {Text} from './Text';

interface TabHeaderProps {
  overline: string;
  title: string;
  action?: ReactNode;
}

/** The header of a top-level tab. */
export function TabHeader({overline, title, action}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text variant="caption" color={colors.textSupporting}>
          {overline}
        </Text>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  text: {flex: 1},
});
