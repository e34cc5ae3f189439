import {AltArrowLeftIcon} from '@solar-icons/react-native/linear/alt-arrow-left';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {colors, spacing} from '../../styles/theme';

interface OnboardingHeaderProps {
  /** Absent on the first page. */
  onBack?: () => void;
  onSkip: () => void;
}

export function OnboardingHeader({onBack, onSkip}: OnboardingHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={AltArrowLeftIcon} label="Back" onPress={onBack} />}
      <Button
        label="Skip"
        variant="glass"
        compact
        onPress={onSkip}
        style={[styles.skip, !onBack && styles.overArtwork]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  skip: {marginLeft: 'auto'},
  overArtwork: {backgroundColor: colors.floating},
});
