import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {Text} from '../../components/Text';
import type {Swipe} from '../../domain/records';
import type {Title} from '../../domain/title';
import {useServices} from '../../hooks/useAppContext';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {spacing} from '../../styles/theme';
import {AskPanel} from './AskPanel';
import {SimilarTitles} from './SimilarTitles';
import {TitleActionPanel} from './TitleActionPanel';
import {TitleCredits} from './TitleCredits';
import {TitleHero} from './TitleHero';
import {TitleSummary} from './TitleSummary';

interface TitleContentProps {
  title: Title;
  source: Swipe['source'];
}

export function TitleContent({title, source}: TitleContentProps): ReactElement {
  const {analytics} = useServices();
  const paddingBottom = useBottomClearance() + spacing.md;
  useEffect(() => analytics.trackEvent('title_opened', title.id), [analytics, title.id]);

  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{paddingBottom}}>
      <View style={styles.sections}>
        <TitleHero title={title} />
        <TitleSummary title={title} />
        <View style={styles.details}>
          <TitleActionPanel title={title} source={source} />
          {title.synopsis !== '' && <Text>{title.synopsis}</Text>}
          <TitleCredits title={title} />
        </View>
        <AskPanel title={title} />
      </View>
      <SimilarTitles title={title} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md},
  details: {gap: spacing.sm},
});
