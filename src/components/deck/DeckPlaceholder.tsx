import {useNavigation} from '@react-navigation/native';
import {Tuning2Icon} from '@solar-icons/react-native/bold/tuning-2';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {findFilterToRelax} from '../../domain/deck';
import type {Vibe} from '../../domain/records';
import type {PicksQuery} from '../../hooks/usePicks';
import {useSettings} from '../../hooks/useUserData';
import {EmptyState} from '../EmptyState';
import {ErrorState} from '../ErrorState';
import {DeckSkeleton} from './DeckSkeleton';

interface EmptyDeckProps {
  vibe: Vibe;
  onRelaxVibe: (vibe: Vibe) => void;
}

function EmptyDeck({vibe, onRelaxVibe}: EmptyDeckProps): ReactElement {
  const navigation = useNavigation();
  const filter = findFilterToRelax(vibe, useSettings());
  const openSettings = (): void => navigation.navigate('Settings');
  const {detail, ...action} = {
    length: {
      detail: 'Your length limit narrows things down. Try without it.',
      label: 'Allow any length',
      onPress: () => onRelaxVibe({...vibe, maxRuntimeMinutes: null}),
    },
    kind: {
      detail: `You asked for ${vibe.kind === 'movie' ? 'movies' : 'series'} only. Try both.`,
      label: 'Include movies and series',
      onPress: () => onRelaxVibe({...vibe, kind: null}),
    },
    services: {
      detail: 'Nothing that fits is left on your services. Adding another will bring in more.',
      label: 'Change services',
      onPress: openSettings,
    },
    ageLimit: {
      detail: 'Nothing is left within your age limit. Try raising it.',
      label: 'Change age limit',
      onPress: openSettings,
    },
    genres: {
      detail: 'Your “Never show” genres narrow things down. Try allowing one.',
      label: 'Change genres',
      onPress: openSettings,
    },
    none: {
      detail: 'You’ve been through everything we have. Passed titles return after 30 days.',
      label: 'Go back',
      onPress: () => navigation.goBack(),
    },
  }[filter ?? 'none'];
  return (
    <EmptyState
      icon={Tuning2Icon}
      message="No picks for this vibe"
      detail={detail}
      action={action}
    />
  );
}

/** Stands in for a deck that is loading, has failed or is empty. */
export function DeckPlaceholder({
  query,
  ...emptyDeckProps
}: EmptyDeckProps & {query: PicksQuery}): ReactElement {
  if (query.isFetching) {
    return <DeckSkeleton />;
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <EmptyDeck {...emptyDeckProps} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
