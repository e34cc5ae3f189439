import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import type {TitleList} from '../hooks/useTitleList';
import {colors, sizes, spacing} from '../styles/theme';
import {InlineMessage} from './InlineMessage';

export type Paging = Pick<TitleList, 'isLoadingMore' | 'hasLoadMoreFailed' | 'loadMore'>;

/** The end of a paged list, while its next page loads or after that page failed. */
export function PagingFooter({paging}: {paging: Paging}): ReactElement | null {
  if (paging.isLoadingMore) {
    return (
      <ActivityIndicator
        accessible
        aria-label="Loading more"
        color={colors.textSupporting}
        style={styles.footer}
      />
    );
  }
  if (paging.hasLoadMoreFailed) {
    return (
      <InlineMessage
        message="Couldn’t load more"
        action={{label: 'Try again', onPress: paging.loadMore}}
        style={styles.footer}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  footer: {minHeight: sizes.touchTarget, marginHorizontal: spacing.md, marginTop: spacing.sm},
});
