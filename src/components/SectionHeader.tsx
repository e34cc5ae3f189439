import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../styles/theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  note?: string | null;
  onSeeAll?: () => void;
}

export function SectionHeader({title, note, onSeeAll}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="section" numberOfLines={2}>
          {title}
        </Text>
        {note && (
          <Text variant="caption" color={colors.textSupporting}>
            {note}
          </Text>
        )}
      </View>
      {onSeeAll && (
        <IconButton
          icon={AltArrowRightIcon}
          label={`See all: ${title}`}
          variant="plain"
          color={colors.textSupporting}
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  text: {flex: 1, paddingVertical: spacing.sm},
});
