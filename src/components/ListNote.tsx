import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useIsOnline} from '../hooks/useIsOnline';
import type {TitleList} from '../hooks/useTitleList';
import {spacing} from '../styles/theme';
import {InlineMessage} from './InlineMessage';

export const CACHED_LIST_MESSAGE = 'You’re offline. These may be out of date.';

/** Says why a list that has titles is short or may be out of date. */
export function ListNote({list}: {list: TitleList}): ReactElement | null {
  const message = useIsOnline() ? list.serviceNote : CACHED_LIST_MESSAGE;
  return message && list.titles.length > 0 ? (
    <InlineMessage tone="info" message={message} style={styles.note} />
  ) : null;
}

const styles = StyleSheet.create({note: {marginHorizontal: spacing.md, marginBottom: spacing.md}});
