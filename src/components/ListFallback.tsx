import {useNavigation} from '@react-navigation/native';
import {TvIcon} from '@solar-icons/react-native/bold/tv';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {TitleList} from '../hooks/useTitleList';
import {getErrorMessage} from '../services/apiError';
import {spacing} from '../styles/theme';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {InlineMessage} from './InlineMessage';

interface ListFallbackProps {
  list: TitleList;
  /** One line instead of an illustration, for a list that shares its screen. */
  compact?: boolean;
}

/** Replaces a list of suggestions that failed to load or that the viewer's filters left empty. */
export function ListFallback({list, compact = false}: ListFallbackProps): ReactElement {
  const navigation = useNavigation();
  if (list.error) {
    return compact ? (
      <InlineMessage
        message={getErrorMessage(list.error)}
        action={{label: 'Try again', onPress: list.retry}}
        style={styles.line}
      />
    ) : (
      <ErrorState error={list.error} onRetry={list.retry} />
    );
  }
  const message = list.serviceNote ?? 'Nothing new to show here';
  const action = {label: 'Change filters', onPress: () => navigation.navigate('Settings')};
  return compact ? (
    <InlineMessage tone="info" message={message} action={action} style={styles.line} />
  ) : (
    <EmptyState
      icon={TvIcon}
      message={message}
      detail="Add a service or loosen a filter to see more."
      action={action}
    />
  );
}

const styles = StyleSheet.create({line: {marginHorizontal: spacing.md}});
