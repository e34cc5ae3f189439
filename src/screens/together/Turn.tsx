import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';

import {Button} from '../../components/Button';
import {DeckSummary} from '../../components/deck/DeckSummary';
import {SwipeDeck} from '../../components/deck/SwipeDeck';
import {UndoButton} from '../../components/deck/UndoButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {type CardOutcome, dealDeck, formatDeckPosition} from '../../domain/deck';
import {joinFacts} from '../../domain/format';
import type {RankedTitle} from '../../domain/picks';
import type {Title} from '../../domain/title';
import type {Votes} from '../../domain/together';
import type {Mood} from '../../domain/vocabulary';
import {PeopleIllustration, type Person} from './PeopleIllustration';
import {SynopsisSheet} from './SynopsisSheet';

const OUTCOMES: CardOutcome[] = ['right', 'left'];

const TURN_TEXTS = {
  owner: {
    name: 'Your turn',
    watermark: 'First',
    heading: 'You swipe first',
    description: 'Save anything you’d happily watch. Your guest looks away until you’re done.',
    startLabel: 'Start swiping',
  },
  guest: {
    name: 'Guest’s turn',
    watermark: 'Swap',
    heading: 'Pass the phone',
    description: 'Your guest gets the same cards. Your choices stay hidden until you match.',
    startLabel: 'I’m the guest',
  },
};

/** Reports that the last card has left the screen. */
function TurnEnd({onMount}: {onMount: () => void}): null {
  const reportMount = useEffectEvent(onMount);
  useEffect(() => reportMount(), []);
  return null;
}

interface TurnProps {
  person: Person;
  moods: Record<Person, Mood>;
  picks: RankedTitle[];
  onFinish: (votes: Votes) => void;
}

/** A hand-over page, then one person's swipes. They stay in memory and never reach the store. */
export function Turn({person, moods, picks, onFinish}: TurnProps): ReactElement {
  const [hasStarted, setHasStarted] = useState(false);
  const [votes, setVotes] = useState<Votes>([]);
  const [openedTitle, setOpenedTitle] = useState<Title | null>(null);
  const {name, startLabel, ...handOverTexts} = TURN_TEXTS[person];

  if (!hasStarted) {
    return (
      <>
        <ScreenHeader title="Pick together" />
        <DeckSummary
          {...handOverTexts}
          artwork={<PeopleIllustration moods={moods} activePerson={person} />}>
          <Button label={startLabel} onPress={() => setHasStarted(true)} />
        </DeckSummary>
      </>
    );
  }

  const deck = dealDeck(
    picks,
    picks.length,
    titleId => votes[picks.findIndex(pick => pick.title.id === titleId)] ?? null,
  );
  return (
    <>
      <ScreenHeader
        title={joinFacts(name, formatDeckPosition(deck))}
        action={
          <UndoButton canUndo={votes.length > 0} onUndo={() => setVotes(votes.slice(0, -1))} />
        }
      />
      <SwipeDeck
        deck={deck}
        pickCount={picks.length}
        outcomes={OUTCOMES}
        isCovered={openedTitle !== null}
        onDecide={(_title, outcome) => setVotes([...votes, outcome === 'right' ? 'right' : 'left'])}
        onOpen={setOpenedTitle}>
        <TurnEnd onMount={() => onFinish(votes)} />
      </SwipeDeck>
      {openedTitle && <SynopsisSheet title={openedTitle} onClose={() => setOpenedTitle(null)} />}
    </>
  );
}
