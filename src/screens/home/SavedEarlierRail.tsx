import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Rail} from '../../components/Rail';
import {SectionHeader} from '../../components/SectionHeader';
import type {Title} from '../../domain/title';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {spacing} from '../../styles/theme';

const HEADING = 'Saved earlier';

export function SavedEarlierRail({titles}: {titles: Title[]}): ReactElement {
  const openTitle = useOpenTitle();
  return (
    <View style={styles.section}>
      <SectionHeader title={HEADING} />
      <Rail label={HEADING} titles={titles} onPressTitle={openTitle} />
    </View>
  );
}

const styles = StyleSheet.create({section: {marginBottom: spacing.md}});
