import {HeartIcon} from '@solar-icons/react-native/bold/heart';
import {EyeClosedIcon} from '@solar-icons/react-native/linear/eye-closed';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Card} from '../../components/Card';
import {Glyph} from '../../components/Glyph';
import {MoodPoster} from '../../components/MoodPoster';
import {Text} from '../../components/Text';
import {Toggle} from '../../components/Toggle';
import {useAdapters} from '../../hooks/useAppContext';
import {useSettings, useUpdateSettings} from '../../hooks/useUserData';
import {colors, radii, spacing, withOpacity} from '../../styles/theme';
import {QuestionPage} from './QuestionPage';

const MAX_POSTER_HEIGHT_RATIO = 0.2;

export function BlindModePage(): ReactElement {
  const updateSettings = useUpdateSettings();
  const {Blur} = useAdapters();
  const {blindMode} = useSettings();
  const window = useWindowDimensions();
  const posterWidth = Math.min(
    (window.width - 3 * spacing.md) / 2,
    window.height * MAX_POSTER_HEIGHT_RATIO,
  );
  return (
    <QuestionPage
      question="Want to pick blind?"
      explanation="Choose by the story, not the artwork. Posters stay blurred until you save a title.">
      <View style={styles.comparison}>
        <View style={[styles.example, {width: posterWidth}]}>
          <View style={styles.poster}>
            <MoodPoster mood="thrilling" width={posterWidth} />
            {blindMode && (
              <>
                <Blur amount={24} />
                <View style={styles.cover}>
                  <Glyph icon={EyeClosedIcon} size={36} />
                </View>
              </>
            )}
          </View>
          <Text variant="label" centered>
            While you browse
          </Text>
        </View>
        <View style={[styles.example, {width: posterWidth}]}>
          <MoodPoster mood="thrilling" width={posterWidth} />
          <View style={styles.savedBadge}>
            <Glyph icon={HeartIcon} size={18} color={colors.pink} />
          </View>
          <Text variant="label" centered>
            After you save it
          </Text>
        </View>
      </View>
      <Card style={styles.setting}>
        <View style={styles.settingText}>
          <Text variant="section">Blind mode</Text>
          <Text variant="caption" color={colors.textSupporting}>
            {blindMode ? 'Posters hide until you commit' : 'Switch it on to see the difference'}
          </Text>
        </View>
        <Toggle
          label="Blind mode"
          value={blindMode}
          onChange={value => updateSettings({blindMode: value})}
        />
      </Card>
    </QuestionPage>
  );
}

const styles = StyleSheet.create({
  comparison: {flexDirection: 'row', justifyContent: 'center', gap: spacing.md},
  example: {gap: 12},
  poster: {borderRadius: radii.md, overflow: 'hidden'},
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: withOpacity(colors.page, 0.3),
  },
  savedBadge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.floating,
  },
  setting: {flexDirection: 'row', alignItems: 'center', marginTop: spacing.lg},
  settingText: {flex: 1},
});
