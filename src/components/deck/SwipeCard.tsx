import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {type SharedValue} from 'react-native-reanimated';

import type {CardOutcome, DeckCard} from '../../domain/deck';
import {useAdapters} from '../../hooks/useAppContext';
import {colors, radii, withOpacity} from '../../styles/theme';
import {FitBadge} from '../FitBadge';
import {Poster} from '../Poster';
import {SwipeStamp} from './SwipeStamp';
import {useCardMotion} from './useCardMotion';

const OVERLAY_COLORS = [0.45, 0].map(opacity => withOpacity(colors.page, opacity));

export const OUTCOME_LABELS: Record<CardOutcome, string> = {
  left: 'Pass',
  seen: 'Seen it',
  right: 'Save',
};

interface SwipeCardProps {
  card: DeckCard;
  width: number;
  depth: number;
  lift: SharedValue<number>;
  isTop: boolean;
  revealsOnSave: boolean;
  /** The outcomes offered to a screen reader. */
  outcomes: CardOutcome[];
  onDecide: (outcome: CardOutcome) => void;
  onOpen: () => void;
}

export function SwipeCard({
  card,
  outcomes,
  onDecide,
  onOpen,
  ...motionOptions
}: SwipeCardProps): ReactElement {
  const {Gradient} = useAdapters();
  const {title, fit, outcome} = card;
  const {width, isTop} = motionOptions;
  const {gesture, offsetX, isDragged, cardStyle, shadeStyle} = useCardMotion({
    ...motionOptions,
    titleId: title.id,
    outcome,
    onSwipe: onDecide,
  });

  function performAction(actionName: string): void {
    const chosenOutcome = outcomes.find(name => name === actionName);
    if (chosenOutcome) {
      onDecide(chosenOutcome);
    } else {
      onOpen();
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        testID={isTop ? 'top-card' : undefined}
        aria-hidden={!isTop}
        style={[styles.card, !isTop && styles.inert, cardStyle]}>
        <Pressable
          role="button"
          aria-label={`${title.name}, ${title.year}, ${fit}% fit`}
          accessibilityHint="Shows details"
          accessibilityActions={[
            {name: 'activate'},
            ...outcomes.map(name => ({name, label: OUTCOME_LABELS[name]})),
          ]}
          onAccessibilityAction={event => performAction(event.nativeEvent.actionName)}
          disabled={!isTop}
          onPress={() => !isDragged.get() && onOpen()}
          style={styles.face}>
          <Poster
            title={title}
            width={width}
            radius={radii.xl}
            hasBlurView={isTop}
            showsName={false}
          />
          <Gradient colors={OVERLAY_COLORS} style={styles.overlay}>
            {(isTop || outcome) && <FitBadge fit={fit} />}
          </Gradient>
          <SwipeStamp direction="right" offsetX={offsetX} />
          <SwipeStamp direction="left" offsetX={offsetX} />
          <Animated.View style={[styles.shade, shadeStyle]} />
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    borderRadius: radii.xl,
    boxShadow: `0 0 0 1px ${colors.border}, 0 12px 32px rgba(0, 0, 0, 0.5)`,
  },
  inert: {pointerEvents: 'none'},
  face: {borderRadius: radii.xl, overflow: 'hidden'},
  overlay: {position: 'absolute', top: 0, left: 0, right: 0, minHeight: 96, padding: 14},
  shade: {...StyleSheet.absoluteFill, backgroundColor: colors.page},
});
