import {type ReactElement, useState} from 'react';

import {DeckPlaceholder} from '../../components/deck/DeckPlaceholder';
import {ScreenHeader} from '../../components/ScreenHeader';
import {tallyVotes, type Votes} from '../../domain/together';
import {usePicks} from '../../hooks/usePicks';
import {createId} from '../../services/createId';
import {addDealtIds, type DeckRequest} from '../../services/picksQuery';
import {TogetherResult} from './TogetherResult';
import {Turn} from './Turn';

export type SharedDeckRequest = Required<DeckRequest>;

interface TogetherRoundProps {
  request: SharedDeckRequest;
  onRequestDeck: (request: SharedDeckRequest) => void;
  onChangeMoods: (request: SharedDeckRequest) => void;
}

/** One shared deck: the owner's turn, the guest's turn and the result. */
export function TogetherRound({
  request,
  onRequestDeck,
  onChangeMoods,
}: TogetherRoundProps): ReactElement {
  const query = usePicks(request);
  const [ownerVotes, setOwnerVotes] = useState<Votes | null>(null);
  const [guestVotes, setGuestVotes] = useState<Votes | null>(null);
  const picks = query.data?.pages[0] ?? [];
  const moods = {owner: request.vibe.mood, guest: request.guest.mood};

  if (picks.length === 0) {
    return (
      <>
        <ScreenHeader title="Pick together" />
        <DeckPlaceholder
          query={query}
          vibe={request.vibe}
          onRelaxVibe={vibe => onRequestDeck({...request, vibe, deckId: createId()})}
        />
      </>
    );
  }
  if (!ownerVotes) {
    return <Turn key="owner" person="owner" moods={moods} picks={picks} onFinish={setOwnerVotes} />;
  }
  if (!guestVotes) {
    return <Turn key="guest" person="guest" moods={moods} picks={picks} onFinish={setGuestVotes} />;
  }
  const dealtIds = addDealtIds(request.dealtIds, picks);
  return (
    <>
      <ScreenHeader title="Pick together" />
      <TogetherResult
        tally={tallyVotes(picks, ownerVotes, guestVotes)}
        moods={moods}
        onDealMore={() => onRequestDeck({...request, deckId: createId(), dealtIds})}
        onChangeMoods={() => onChangeMoods({...request, dealtIds})}
      />
    </>
  );
}
