import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';

import {DeckPlaceholder} from '../../components/deck/DeckPlaceholder';
import {DeckSkeleton} from '../../components/deck/DeckSkeleton';
import {SwipeDeck} from '../../components/deck/SwipeDeck';
import {UndoButton} from '../../components/deck/UndoButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {type CardOutcome, formatDeckPosition} from '../../domain/deck';
import {joinFacts} from '../../domain/format';
import type {Title} from '../../domain/title';
import {MOOD_NAMES} from '../../domain/vocabulary';
import {useServices} from '../../hooks/useAppContext';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {useSettings} from '../../hooks/useUserData';
import {createId} from '../../services/createId';
import {createPicksQuery, type DeckRequest} from '../../services/picksQuery';
import {DeckEnd} from './DeckEnd';
import {SeenSheet} from './SeenSheet';
import {useDeck} from './useDeck';

const OUTCOMES: CardOutcome[] = ['right', 'left', 'seen'];

interface DeckRoundProps {
  request: DeckRequest;
  onRequestDeck: (request: DeckRequest) => void;
}

/** One deck of five, from its request to its end. */
export function DeckRound({request, onRequestDeck}: DeckRoundProps): ReactElement {
  const services = useServices();
  const {blindMode} = useSettings();
  const openTitle = useOpenTitle('vibe');
  const [seenTitle, setSeenTitle] = useState<Title | null>(null);
  const {
    query,
    deck,
    pickCount,
    isAwaitingReplacement,
    nextRequest,
    savedTitles,
    canUndo,
    recordDecision,
    undoDecision,
  } = useDeck(request);

  const isFinished = pickCount > 0 && !deck.topCard && !isAwaitingReplacement && !seenTitle;
  const prefetchNextDeck = useEffectEvent(() =>
    services.queryClient.prefetchInfiniteQuery(createPicksQuery(services, nextRequest)),
  );
  useEffect(() => {
    if (isFinished) {
      prefetchNextDeck();
    }
  }, [isFinished]);

  function decideCard(title: Title, outcome: CardOutcome, decisionMs: number): void {
    recordDecision(title, outcome, decisionMs);
    setSeenTitle(outcome === 'seen' ? title : null);
  }

  return (
    <>
      <ScreenHeader
        title={joinFacts(MOOD_NAMES[request.vibe.mood], deck.topCard && formatDeckPosition(deck))}
        action={pickCount > 0 && <UndoButton canUndo={canUndo} onUndo={undoDecision} />}
      />
      {pickCount === 0 ? (
        <DeckPlaceholder
          query={query}
          vibe={request.vibe}
          onRelaxVibe={vibe => onRequestDeck({...request, vibe, deckId: createId()})}
        />
      ) : (
        <SwipeDeck
          deck={deck}
          pickCount={pickCount}
          outcomes={OUTCOMES}
          revealsOnSave={blindMode}
          isCovered={seenTitle !== null}
          onDecide={decideCard}
          onOpen={openTitle}>
          {isAwaitingReplacement ? (
            <DeckSkeleton />
          ) : (
            <DeckEnd
              deck={deck}
              savedTitles={savedTitles}
              onDealMore={() => onRequestDeck(nextRequest)}
            />
          )}
        </SwipeDeck>
      )}
      {seenTitle && <SeenSheet title={seenTitle} onClose={() => setSeenTitle(null)} />}
    </>
  );
}
