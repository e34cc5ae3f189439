import {useEffect, useState} from 'react';

import {type CardOutcome, dealDeck, type Deck} from '../../domain/deck';
import {getExcludedIds} from '../../domain/exclusions';
import {includesTitle, markWatched, unmarkWatched} from '../../domain/library';
import {recordSwipe, undoSwipe} from '../../domain/swipes';
import type {Title} from '../../domain/title';
import {useServices} from '../../hooks/useAppContext';
import {type PicksQuery, usePicks} from '../../hooks/usePicks';
import {useQueue, useUserData} from '../../hooks/useUserData';
import {createId} from '../../services/createId';
import {addDealtIds, type DeckRequest} from '../../services/picksQuery';

interface Decision {
  /** For a swipe, the id of its record. */
  id: string;
  titleId: string;
  outcome: CardOutcome;
}

interface DeckState {
  query: PicksQuery;
  deck: Deck;
  pickCount: number;
  isAwaitingReplacement: boolean;
  /** The request for "Five more". It changes with each decision, which its picks must reflect. */
  nextRequest: DeckRequest;
  savedTitles: Title[];
  canUndo: boolean;
  recordDecision(title: Title, outcome: CardOutcome, decisionMs: number): void;
  undoDecision(): void;
}

/** Connects one deck to the store and the server. */
export function useDeck(request: DeckRequest): DeckState {
  const {store, analytics} = useServices();
  const query = usePicks(request);
  const queue = useQueue();
  const excludedIds = useUserData(getExcludedIds);
  const [decisions, setDecisions] = useState<Decision[]>([]);
  const lastDecision = decisions.at(-1);

  function getOutcome(titleId: string): CardOutcome | null {
    const decision = decisions.find(candidate => candidate.titleId === titleId);
    if (decision) {
      return decision.outcome;
    }
    // The title's detail screen can also watch, hide or save it.
    if (excludedIds.has(titleId)) {
      return 'seen';
    }
    return includesTitle(queue, titleId) ? 'right' : null;
  }

  const pages = query.data?.pages ?? [];
  const pickCount = pages[0]?.length ?? 0;
  const deck = dealDeck(pages.flat(), pickCount, getOutcome);

  const {hasNextPage, fetchNextPage} = query;
  const missingCount = hasNextPage ? pickCount - deck.size : 0;
  useEffect(() => {
    if (missingCount > 0) {
      fetchNextPage({cancelRefetch: false});
    }
  }, [missingCount, pages.length, fetchNextPage]);

  function recordDecision(
    {id: titleId, genres}: Title,
    outcome: CardOutcome,
    decisionMs: number,
  ): void {
    const id = createId();
    const now = new Date();
    setDecisions(current => [...current, {id, titleId, outcome}]);
    if (outcome === 'seen') {
      store.update(data => markWatched(data, titleId, now));
      return;
    }
    const {mood} = request.vibe;
    store.update(data =>
      recordSwipe(data, {
        id,
        titleId,
        direction: outcome,
        source: 'vibe',
        mood,
        genres,
        decisionMs,
        createdAt: now.getTime(),
      }),
    );
    analytics.trackEvent(outcome === 'right' ? 'title_saved' : 'title_passed', titleId);
  }

  function undoDecision(): void {
    if (lastDecision) {
      const {id, titleId, outcome} = lastDecision;
      store.update(data =>
        outcome === 'seen' ? unmarkWatched(data, titleId) : undoSwipe(data, id),
      );
      setDecisions(decisions.slice(0, -1));
    }
  }

  return {
    query,
    deck,
    pickCount,
    isAwaitingReplacement: missingCount > 0 && (query.isFetching || !query.isError),
    nextRequest: {
      vibe: request.vibe,
      deckId: lastDecision?.id ?? `${request.deckId}/next`,
      dealtIds: addDealtIds(request.dealtIds, deck.cards),
    },
    savedTitles: deck.cards.map(card => card.title).filter(title => includesTitle(queue, title.id)),
    canUndo: lastDecision !== undefined,
    recordDecision,
    undoDecision,
  };
}
