import {MoonStarsIcon} from '@solar-icons/react-native/bold/moon-stars';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Card} from '../../components/Card';
import {Glyph} from '../../components/Glyph';
import {PosterFan} from '../../components/PosterFan';
import {Text} from '../../components/Text';
import {Watermark} from '../../components/Watermark';
import {useAdapters} from '../../hooks/useAppContext';
import {colors, gradients, radii, spacing} from '../../styles/theme';
import {QuestionPage} from './QuestionPage';

const POSTER_WIDTH_RATIO = 0.18;

export function ReminderPage(): ReactElement {
  const {Gradient} = useAdapters();
  const posterWidth = Math.round(useWindowDimensions().height * POSTER_WIDTH_RATIO);
  return (
    <QuestionPage
      question="A nudge at 8 pm?"
      explanation="One reminder, only when you’ve saved titles and haven’t picked yet.">
      <View aria-hidden style={styles.illustration}>
        <Watermark text="8 pm" style={styles.watermark} />
        <PosterFan titles={[]} posterWidth={posterWidth} hasFallback />
        <Card style={styles.notification}>
          <Gradient colors={gradients.mainButton} direction="diagonal" style={styles.appIcon}>
            <Glyph icon={MoonStarsIcon} />
          </Gradient>
          <View style={styles.message}>
            <Text variant="bodyStrong">What’s on tonight?</Text>
            <Text variant="caption" color={colors.textSupporting}>
              Your shortlist is waiting.
            </Text>
          </View>
          <Text variant="caption" color={colors.textSupporting} style={styles.time}>
            8:00 pm
          </Text>
        </Card>
      </View>
    </QuestionPage>
  );
}

const styles = StyleSheet.create({
  illustration: {alignItems: 'center'},
  watermark: {marginBottom: -spacing.lg},
  notification: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: -40,

    backgroundColor: colors.raised,
  },
  appIcon: {padding: 9, borderRadius: radii.md, overflow: 'hidden'},
  message: {flex: 1},
  time: {alignSelf: 'flex-start'},
});
