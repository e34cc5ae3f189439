import {HeartIcon} from '@solar-icons/react-native/bold/heart';
import {CloseIcon} from '@solar-icons/react-native/linear/close';
import {EyeIcon} from '@solar-icons/react-native/linear/eye';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CardOutcome} from '../../domain/deck';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {spacing} from '../../styles/theme';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {OUTCOME_LABELS} from './SwipeCard';
import {CONTROL_SIZE} from './useDeckLayout';

interface DeckControlsProps {
  hasSeenButton: boolean;
  /** Ignores touches, without the disabled look, which would flicker on every swipe. */
  isLocked: boolean;
  onDecide: (outcome: CardOutcome) => void;
}

export function DeckControls({hasSeenButton, isLocked, onDecide}: DeckControlsProps): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <View style={[styles.row, isLocked && styles.locked, {paddingBottom}]}>
      <IconButton
        icon={CloseIcon}
        label={OUTCOME_LABELS.left}
        size={CONTROL_SIZE}
        onPress={() => onDecide('left')}
      />
      {hasSeenButton && (
        <Button
          label={OUTCOME_LABELS.seen}
          icon={EyeIcon}
          variant="glass"
          compact
          onPress={() => onDecide('seen')}
          style={styles.seen}
        />
      )}
      <IconButton
        icon={HeartIcon}
        label={OUTCOME_LABELS.right}
        variant="main"
        size={CONTROL_SIZE}
        onPress={() => onDecide('right')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  locked: {pointerEvents: 'none'},
  seen: {flexShrink: 1},
});
