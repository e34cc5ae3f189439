import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Swipe} from '../domain/records';
import type {Title} from '../domain/title';

/** Returns a function that opens a title's detail. `source` is recorded if the viewer then saves it. */
export function useOpenTitle(source: Swipe['source'] = 'rail'): (title: Title) => void {
  const navigation = useNavigation();
  // The focus check keeps a double tap from pushing the screen twice.
  return useCallback(
    ({kind, id}) =>
      navigation.isFocused() &&
      navigation.dispatch(StackActions.push('TitleDetail', {kind, id, source})),
    [navigation, source],
  );
}
