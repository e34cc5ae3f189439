import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';

import type {StackParamList} from './routes';

/** Handles duskreel://title/{kind}/{id} and the same path on the server's landing page. */
export function createLinking(apiBaseUrl: string): LinkingOptions<StackParamList> {
  return {
    prefixes: ['duskreel://', apiBaseUrl],
    config: {
      initialRouteName: 'Main',
      screens: {
        // `source` is stored with a swipe, so a link cannot set it.
        TitleDetail: {path: 'title/:kind/:id', parse: {source: () => 'rail'}},
      },
    },
    // The default gives up after 150 ms, which a cold start can exceed.
    getInitialURL: () => Linking.getInitialURL(),
  };
}
