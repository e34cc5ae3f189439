import {type ReactElement, useState} from 'react';

import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {createId} from '../../services/createId';
import type {DeckRequest} from '../../services/picksQuery';
import {tints} from '../../styles/theme';
import {DeckRound} from './DeckRound';

export function DeckScreen({route: {params}}: ScreenProps<'Deck'>): ReactElement {
  const [request, setRequest] = useState<DeckRequest>(() => ({
    deckId: params.deckId ?? createId(),
    vibe: params.vibe,
    dealtIds: [],
  }));
  return (
    <Screen tint={tints.violet}>
      <DeckRound key={request.deckId} request={request} onRequestDeck={setRequest} />
    </Screen>
  );
}
