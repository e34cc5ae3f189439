import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {PosterFan} from '../../components/PosterFan';
import {ServicePicker} from '../../components/ServicePicker';
import {Text} from '../../components/Text';
import {formatCount} from '../../domain/format';
import {useTitleList} from '../../hooks/useTitleList';
import {useSettings, useUpdateSettings} from '../../hooks/useUserData';
import {colors, spacing} from '../../styles/theme';
import {QuestionPage} from './QuestionPage';

/** A shorter window needs all its height for the services. */
const MIN_HEIGHT_FOR_PREVIEW = 800;
const POSTER_WIDTH = 96;

/** What is trending on the services chosen so far. */
function ServicesPreview(): ReactElement {
  const {titles} = useTitleList({type: 'trending'});
  return (
    <View style={styles.preview}>
      <PosterFan titles={titles} posterWidth={POSTER_WIDTH} hasFallback />
    </View>
  );
}

export function ServicesPage(): ReactElement {
  const updateSettings = useUpdateSettings();
  const {services} = useSettings();
  const {height, fontScale} = useWindowDimensions();
  const hasPreview = height / fontScale >= MIN_HEIGHT_FOR_PREVIEW;
  return (
    <QuestionPage
      question="Where do you watch?"
      explanation="Choose your services, and we’ll only suggest what you can play tonight.">
      {hasPreview && <ServicesPreview />}
      <ServicePicker
        services={services}
        onChange={selection => updateSettings({services: selection})}
      />
      <Text variant="caption" color={colors.textSupporting} centered style={styles.summary}>
        {services.length === 0
          ? 'Choose none to see everything'
          : `${formatCount(services.length, 'service')} chosen`}
      </Text>
    </QuestionPage>
  );
}

const styles = StyleSheet.create({
  preview: {marginBottom: spacing.lg},
  summary: {marginTop: spacing.md},
});
