import type {ReactElement} from 'react';

import {ListFallback} from '../../components/ListFallback';
import {ListNote} from '../../components/ListNote';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TitleGrid} from '../../components/TitleGrid';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {useTitleList} from '../../hooks/useTitleList';
import type {ScreenProps} from '../../navigation/routes';
import {spacing, tints} from '../../styles/theme';

export function BrowseScreen({route}: ScreenProps<'Browse'>): ReactElement {
  const {heading, source} = route.params;
  const list = useTitleList(source);
  const openTitle = useOpenTitle();
  const paddingBottom = useBottomClearance();
  return (
    <Screen tint={tints.teal}>
      <ScreenHeader title={heading} />
      <TitleGrid
        label={heading}
        list={list}
        header={<ListNote list={list} />}
        fallback={<ListFallback list={list} />}
        onPressTitle={openTitle}
        contentStyle={{paddingTop: spacing.sm, paddingBottom}}
      />
    </Screen>
  );
}
