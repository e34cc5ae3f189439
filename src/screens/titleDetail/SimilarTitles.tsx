import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Rail} from '../../components/Rail';
import {SectionHeader} from '../../components/SectionHeader';
import type {Title} from '../../domain/title';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {useTitleList} from '../../hooks/useTitleList';

const HEADING = 'More like this';

export function SimilarTitles({title: {kind, id}}: {title: Title}): ReactElement | null {
  const openTitle = useOpenTitle();
  const {titles, isLoading, serviceNote} = useTitleList({type: 'similar', kind, id});
  if (titles.length === 0 && !isLoading) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={HEADING} note={serviceNote} />
      <Rail label={HEADING} titles={titles} isLoading={isLoading} onPressTitle={openTitle} />
    </View>
  );
}
