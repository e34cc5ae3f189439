import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {InlineMessage} from '../../components/InlineMessage';
import {Rail} from '../../components/Rail';
import {SectionHeader} from '../../components/SectionHeader';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import type {ListSource, TitleList} from '../../hooks/useTitleList';
import {getErrorMessage, isApiError} from '../../services/apiError';
import {spacing} from '../../styles/theme';

interface RailSectionProps {
  heading: string;
  source: ListSource;
  list: TitleList;
}

/** A list's heading and rail. An empty list, or one that is not cached while offline, has none. */
export function RailSection({heading, source, list}: RailSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const openTitle = useOpenTitle();

  if (list.error && !isApiError(list.error, 'offline')) {
    return (
      <View style={styles.section}>
        <SectionHeader title={heading} />
        <InlineMessage
          tone="info"
          message={getErrorMessage(list.error)}
          action={{label: 'Try again', onPress: list.retry}}
          style={styles.message}
        />
      </View>
    );
  }
  if (list.titles.length === 0 && !list.isLoading) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={heading}
        note={list.serviceNote}
        onSeeAll={() => navigation.navigate('Browse', {heading, source})}
      />
      <Rail
        label={heading}
        titles={list.titles}
        isLoading={list.isLoading}
        isNumbered={source.type === 'trending'}
        onPressTitle={openTitle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {marginBottom: spacing.md},
  message: {marginHorizontal: spacing.md},
});
