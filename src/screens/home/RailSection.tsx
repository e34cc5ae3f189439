import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListFallback} from '../../components/ListFallback';
import {Rail} from '../../components/Rail';
import {SectionHeader} from '../../components/SectionHeader';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import type {ListSource, TitleList} from '../../hooks/useTitleList';
import {spacing} from '../../styles/theme';

interface RailSectionProps {
  heading: string;
  source: ListSource;
  list: TitleList;
}

export function RailSection({heading, source, list}: RailSectionProps): ReactElement {
  const navigation = useNavigation();
  const openTitle = useOpenTitle();

  if (list.titles.length === 0 && !list.isLoading) {
    return (
      <View style={styles.section}>
        <SectionHeader title={heading} />
        <ListFallback list={list} compact />
      </View>
    );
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

const styles = StyleSheet.create({section: {marginBottom: spacing.md}});
