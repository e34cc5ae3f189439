import {StackActions, useNavigation} from '@react-navigation/native';
import {MoonStarsIcon} from '@solar-icons/react-native/bold/moon-stars';
import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {DeckSummary} from '../../components/deck/DeckSummary';
import {SummaryFan} from '../../components/deck/SummaryFan';
import type {Deck} from '../../domain/deck';
import {joinFacts} from '../../domain/format';
import type {Title} from '../../domain/title';

const MAX_POSTER_COUNT = 5;

interface DeckEndProps {
  deck: Deck;
  savedTitles: Title[];
  onDealMore: () => void;
}

export function DeckEnd({deck, savedTitles, onDealMore}: DeckEndProps): ReactElement {
  const navigation = useNavigation();
  const hasSaved = savedTitles.length > 0;
  const queueButton = (
    <Button
      label="Go to queue"
      icon={MoonStarsIcon}
      variant={hasSaved ? 'main' : 'glass'}
      onPress={() => navigation.dispatch(StackActions.popTo('Main', {screen: 'Tonight'}))}
    />
  );
  const moreButton = (
    <Button
      label="Five more"
      icon={StarsIcon}
      variant={hasSaved ? 'glass' : 'main'}
      onPress={onDealMore}
    />
  );

  if (!hasSaved) {
    const dealtTitles = deck.cards.slice(-MAX_POSTER_COUNT).map(card => card.title);
    return (
      <DeckSummary
        watermark="Next"
        artwork={<SummaryFan titles={dealtTitles} isDimmed />}
        heading="Not these, then"
        description="Every pass sharpens your next five.">
        {moreButton}
        {queueButton}
      </DeckSummary>
    );
  }
  return (
    <DeckSummary
      watermark="Saved"
      artwork={<SummaryFan titles={savedTitles.slice(0, MAX_POSTER_COUNT)} />}
      heading={`${savedTitles.length} saved for tonight`}
      description={joinFacts(...savedTitles.map(title => title.name))}>
      {queueButton}
      {moreButton}
    </DeckSummary>
  );
}
