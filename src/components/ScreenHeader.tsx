import {useNavigation} from '@react-navigation/native';
import {AltArrowLeftIcon} from '@solar-icons/react-native/linear/alt-arrow-left';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAndroidBack} from '../hooks/useAndroidBack';
import {sizes, spacing} from '../styles/theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** One icon button. */
  action?: ReactNode;
  /** Replaces leaving the screen, also for Android's back button. */
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function ScreenHeader({title, action, onBack}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  useAndroidBack(onBack);
  return (
    <View style={styles.header}>
      <IconButton
        icon={AltArrowLeftIcon}
        label="Back"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {title && (
        <Text
          role="heading"
          variant="section"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
  action: {minWidth: sizes.touchTarget},
});
