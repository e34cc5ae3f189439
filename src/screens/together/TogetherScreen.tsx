import {type ReactElement, useState} from 'react';

import {Screen} from '../../components/Screen';
import {tints} from '../../styles/theme';
import {MoodSteps} from './MoodSteps';
import {type SharedDeckRequest, TogetherRound} from './TogetherRound';

export function TogetherScreen(): ReactElement {
  const [request, setRequest] = useState<SharedDeckRequest | null>(null);
  const [isChangingMoods, setIsChangingMoods] = useState(false);

  function startRound(nextRequest: SharedDeckRequest): void {
    setRequest(nextRequest);
    setIsChangingMoods(false);
  }

  function changeMoods(nextRequest: SharedDeckRequest): void {
    setRequest(nextRequest);
    setIsChangingMoods(true);
  }

  return (
    <Screen tint={tints.violet}>
      {request && !isChangingMoods ? (
        <TogetherRound
          key={request.deckId}
          request={request}
          onRequestDeck={startRound}
          onChangeMoods={changeMoods}
        />
      ) : (
        <MoodSteps previousRequest={request} onDeckLoaded={startRound} />
      )}
    </Screen>
  );
}
