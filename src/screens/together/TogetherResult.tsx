import {StackActions, useNavigation} from '@react-navigation/native';
import {MoonStarsIcon} from '@solar-icons/react-native/bold/moon-stars';
import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {DeckSummary} from '../../components/deck/DeckSummary';
import {SummaryFan} from '../../components/deck/SummaryFan';
import {joinFacts} from '../../domain/format';
import {addQueueItem} from '../../domain/queue';
import {addToTonight} from '../../domain/swipes';
import type {Title} from '../../domain/title';
import type {Tally} from '../../domain/together';
import type {Mood} from '../../domain/vocabulary';
import {useServices} from '../../hooks/useAppContext';
import {createId} from '../../services/createId';
import {PeopleIllustration, type Person} from './PeopleIllustration';

interface TogetherResultProps {
  tally: Tally;
  moods: Record<Person, Mood>;
  onDealMore: () => void;
  onChangeMoods: () => void;
}

export function TogetherResult({
  tally: {matches, compromises},
  moods,
  onDealMore,
  onChangeMoods,
}: TogetherResultProps): ReactElement {
  const navigation = useNavigation();
  const {store, analytics} = useServices();
  const [showsCompromises, setShowsCompromises] = useState(false);
  const hasMatches = matches.length > 0;

  function queueTitles(titles: Title[]): void {
    const now = new Date();
    store.update(
      data =>
        titles.reduce((current, {id: titleId, genres}) => {
          const id = createId();
          // The owner saved every match, but a compromise may be the guest's choice alone.
          return hasMatches
            ? addToTonight(current, {
                id,
                titleId,
                genres,
                source: 'vibe',
                mood: moods.owner,
                decisionMs: null,
                createdAt: now.getTime(),
              })
            : addQueueItem(current, id, titleId, now);
        }, data),
      titles,
    );
    titles.forEach(title => analytics.trackEvent('title_saved', title.id));
    navigation.dispatch(StackActions.popTo('Main', {screen: 'Tonight'}));
  }

  if (!hasMatches && !showsCompromises) {
    const canCompromise = compromises.length > 0;
    return (
      <DeckSummary
        watermark="Almost"
        artwork={<PeopleIllustration moods={moods} />}
        heading="No match yet"
        description={
          canCompromise
            ? 'Try five more, or meet halfway and see what either of you saved.'
            : 'Try five more, or start from different moods.'
        }>
        <Button label="Five more" icon={StarsIcon} onPress={onDealMore} />
        {canCompromise && (
          <Button label="Meet halfway" variant="glass" onPress={() => setShowsCompromises(true)} />
        )}
        <Button
          label="Change moods"
          variant={canCompromise ? 'plain' : 'glass'}
          onPress={onChangeMoods}
        />
      </DeckSummary>
    );
  }

  const titles = (hasMatches ? matches : compromises).map(pick => pick.title);
  const matchHeading = titles.length === 1 ? 'It’s a match' : `${titles.length} matches`;
  return (
    <DeckSummary
      key="titles"
      watermark={hasMatches ? 'Match' : 'Halfway'}
      artwork={<SummaryFan titles={titles} />}
      heading={hasMatches ? matchHeading : 'One of you said yes'}
      description={joinFacts(...titles.map(title => title.name))}>
      <Button
        label="Add to tonight"
        icon={MoonStarsIcon}
        onPress={() => navigation.isFocused() && queueTitles(titles)}
      />
      <Button label="Five more" icon={StarsIcon} variant="glass" onPress={onDealMore} />
    </DeckSummary>
  );
}
