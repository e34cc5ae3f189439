import {useNavigation} from '@react-navigation/native';
import {TvIcon} from '@solar-icons/react-native/bold/tv';
import type {ReactElement} from 'react';

import type {TitleList} from '../hooks/useTitleList';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';

/** Replaces a list of suggestions that failed to load or that the viewer's filters left empty. */
export function ListFallback({list}: {list: TitleList}): ReactElement {
  const navigation = useNavigation();
  if (list.error) {
    return <ErrorState error={list.error} onRetry={list.retry} />;
  }
  return (
    <EmptyState
      icon={TvIcon}
      message={list.serviceNote ?? 'Nothing new to show here'}
      detail="Add a service or loosen a filter to see more."
      action={{label: 'Change filters', onPress: () => navigation.navigate('Settings')}}
    />
  );
}
