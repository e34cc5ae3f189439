import type {RankedTitle} from './picks';
import type {Settings, Swipe, Vibe} from './records';

/** A card that is `seen` leaves the deck and frees its slot for a replacement. */
export type CardOutcome = Swipe['direction'] | 'seen';

export interface DeckCard extends RankedTitle {
  /** Null while the card is undecided. */
  outcome: CardOutcome | null;
}

export interface Deck {
  cards: DeckCard[];
  topCard: DeckCard | undefined;
  swipedCount: number;
  /** The number of cards, without those that are `seen`. */
  size: number;
}

/**
 * Deals `picks` in order until `targetSize` slots are filled. The deck is derived from the outcomes,
 * so removing an outcome also withdraws the replacement that it caused.
 */
export function dealDeck(
  picks: RankedTitle[],
  targetSize: number,
  getOutcome: (titleId: string) => CardOutcome | null,
): Deck {
  const cards: DeckCard[] = [];
  let size = 0;
  for (const pick of picks) {
    if (size === targetSize) {
      break;
    }
    const outcome = getOutcome(pick.title.id);
    cards.push({...pick, outcome});
    size += outcome === 'seen' ? 0 : 1;
  }
  const undecidedCards = cards.filter(card => card.outcome === null);
  return {cards, topCard: undecidedCards[0], swipedCount: size - undecidedCards.length, size};
}

/** Returns a position such as "2 of 5". */
export function formatDeckPosition({swipedCount, size}: Deck): string {
  return `${Math.min(swipedCount + 1, size)} of ${size}`;
}

export type DeckFilter = 'length' | 'kind' | 'services' | 'ageLimit' | 'genres';

/** Returns the active filter that is easiest to give up: tonight's choices before settings. */
export function findFilterToRelax(vibe: Vibe, settings: Settings): DeckFilter | undefined {
  const filters: [DeckFilter, isActive: boolean][] = [
    ['length', vibe.maxRuntimeMinutes !== null],
    ['kind', vibe.kind !== null],
    ['services', settings.services.length > 0],
    ['ageLimit', settings.maxContentRating !== null],
    ['genres', settings.excludedGenres.length > 0],
  ];
  return filters.find(([, isActive]) => isActive)?.[0];
}
