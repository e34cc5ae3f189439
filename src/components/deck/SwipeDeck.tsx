import {type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import type {CardOutcome, Deck, DeckCard} from '../../domain/deck';
import {getServiceNote} from '../../domain/exclusions';
import type {Title} from '../../domain/title';
import {useSettings} from '../../hooks/useUserData';
import {useTransientValue} from '../../hooks/useTransientValue';
import {colors, typography} from '../../styles/theme';
import {Text} from '../Text';
import {Watermark} from '../Watermark';
import {CardDetails} from './CardDetails';
import {DeckControls} from './DeckControls';
import {SwipeCard} from './SwipeCard';
import {EXIT_DURATION_MS, REVEAL_DURATION_MS} from './useCardMotion';
import {useDecisionTimer} from './useDecisionTimer';
import {useDeckLayout} from './useDeckLayout';

const ANNOUNCEMENTS: Record<CardOutcome, string> = {
  right: 'Saved',
  left: 'Passed',
  seen: 'Marked as watched',
};

interface SwipeDeckProps {
  deck: Deck;
  /** The number of titles that the server found, for "Only N on your services". */
  pickCount: number;
  outcomes: CardOutcome[];
  /** Holds a saved card in view, so that its poster can be seen once it is revealed. */
  revealsOnSave?: boolean;
  /** True while a sheet covers the deck, which then does not count as decision time. */
  isCovered: boolean;
  onDecide: (title: Title, outcome: CardOutcome, decisionMs: number) => void;
  onOpen: (title: Title) => void;
  /** Shown once the last card has left. */
  children: ReactNode;
}

/** Shows `deck` and reports each decision. It changes no data itself. */
export function SwipeDeck({
  deck,
  pickCount,
  outcomes,
  revealsOnSave = false,
  isCovered,
  onDecide,
  onOpen,
  children,
}: SwipeDeckProps): ReactElement {
  const serviceNote = getServiceNote(pickCount, useSettings().services);
  const noteHeight = serviceNote ? typography.label.lineHeight : 0;
  const {cardWidth, cardHeight, watermarkHeight, detailsHeight} = useDeckLayout(noteHeight);
  const [leavingId, setLeavingId] = useTransientValue<string>();
  const decidedCards = deck.cards.filter(card => card.outcome);
  const undecidedCards = deck.cards.filter(card => !card.outcome);
  const leavingCard = decidedCards.find(card => card.title.id === leavingId);
  const isRevealing = revealsOnSave && leavingCard?.outcome === 'right';
  const topCard = isRevealing ? undefined : deck.topCard;
  const describedCard = topCard ?? leavingCard;
  const readDecisionMs = useDecisionTimer(topCard?.title.id, isCovered);

  const lift = useSharedValue(0);

  // A swipe arrives from the UI thread, and can race a button press for the same card.
  const decidedIds = useRef(new Set<string>());
  useEffect(() => {
    decidedIds.current = new Set(decidedCards.map(card => card.title.id));
  }, [decidedCards]);

  const announceCards = useEffectEvent(() => {
    const sentences = [
      leavingCard?.outcome && `${leavingCard.title.name}: ${ANNOUNCEMENTS[leavingCard.outcome]}.`,
      topCard && `${topCard.title.name}, ${topCard.fit}% fit. ${topCard.reason}`,
    ];
    AccessibilityInfo.announceForAccessibility(sentences.filter(Boolean).join(' '));
  });
  useEffect(() => announceCards(), [topCard?.title.id]);

  function decideCard({title}: DeckCard, outcome: CardOutcome): void {
    if (decidedIds.current.has(title.id)) {
      return;
    }
    decidedIds.current.add(title.id);
    const holdMs = revealsOnSave && outcome === 'right' ? REVEAL_DURATION_MS : 0;
    setLeavingId(title.id, holdMs + EXIT_DURATION_MS);
    onDecide(title, outcome, readDecisionMs());
  }

  if (!describedCard) {
    return <>{children}</>;
  }
  // A later sibling is drawn on top, so the cards render in reverse order of play.
  const stackedCards = [...deck.cards].reverse();
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {serviceNote && (
          <Text variant="label" color={colors.warning} centered>
            {serviceNote}
          </Text>
        )}
        <Watermark
          text={`${describedCard.fit}%`}
          width={cardWidth}
          style={[styles.watermark, {height: watermarkHeight}]}
        />
        <View style={[styles.stack, {width: cardWidth, height: cardHeight}]}>
          {stackedCards.map(card => (
            <SwipeCard
              key={card.title.id}
              card={card}
              width={cardWidth}
              depth={Math.max(0, undecidedCards.indexOf(card))}
              lift={lift}
              isTop={card === topCard}
              revealsOnSave={revealsOnSave}
              outcomes={outcomes}
              onDecide={outcome => decideCard(card, outcome)}
              onOpen={() => onOpen(card.title)}
            />
          ))}
        </View>
        <View style={{minHeight: detailsHeight}}>
          <CardDetails card={describedCard} />
        </View>
      </ScrollView>
      {/* The lock keeps the second tap of a double tap from deciding the next card. */}
      <DeckControls
        hasSeenButton={outcomes.includes('seen')}
        isLocked={leavingCard !== undefined}
        onDecide={outcome => topCard && decideCard(topCard, outcome)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', overflow: 'hidden'},
  watermark: {alignSelf: 'center'},
  stack: {alignSelf: 'center', zIndex: 1},
});
