import {useNavigation} from '@react-navigation/native';
import {RestartIcon} from '@solar-icons/react-native/bold/restart';
import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import {UsersGroupRoundedIcon} from '@solar-icons/react-native/bold/users-group-rounded';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AiPanel} from '../../components/AiPanel';
import {Button} from '../../components/Button';
import {PosterFan} from '../../components/PosterFan';
import {Text} from '../../components/Text';
import type {Vibe} from '../../domain/records';
import type {Title} from '../../domain/title';
import {MOOD_NAMES} from '../../domain/vocabulary';
import {useSettings, useUserData} from '../../hooks/useUserData';
import {colors, moodColors, spacing, withOpacity} from '../../styles/theme';
import {HeroShortcut} from './HeroShortcut';

const POSTER_WIDTH_RATIO = 0.21;
const MAX_POSTER_WIDTH = 84;
/** Below this window width, divided by the font scale, the button needs the whole panel. */
const MIN_WIDTH_FOR_FAN = 340;

function RepeatShortcut({lastVibe}: {lastVibe: Vibe}): ReactElement {
  const navigation = useNavigation();
  const {energy, mood, kind, maxRuntimeMinutes} = lastVibe;
  const vibe = {energy, mood, kind, maxRuntimeMinutes, recentText: ''};
  return (
    <HeroShortcut
      icon={RestartIcon}
      iconColor={moodColors[mood]}
      label="Repeat last vibe"
      detail={MOOD_NAMES[mood]}
      accessibilityLabel={`Repeat last vibe: ${MOOD_NAMES[mood]}, energy ${energy}`}
      onPress={() => navigation.navigate('Deck', {vibe})}
    />
  );
}

/** The ways to start a deck, beside a fan of `titles`. */
export function VibeHero({titles}: {titles: Title[]}): ReactElement {
  const navigation = useNavigation();
  const lastSession = useUserData(data => data.vibeSessions.at(-1));
  const {blindMode} = useSettings();
  const {width, fontScale} = useWindowDimensions();
  const posterWidth = Math.min(MAX_POSTER_WIDTH, Math.round(width * POSTER_WIDTH_RATIO));
  return (
    <AiPanel style={styles.panel}>
      <View style={styles.main}>
        <View style={styles.introduction}>
          <Text variant="cardTitle" maxFontSizeMultiplier={1.5}>
            Five picks in ten seconds
          </Text>
          <Button
            label="Vibe check"
            icon={StarsIcon}
            onPress={() => navigation.navigate('VibeCheck')}
          />
        </View>
        {width / fontScale >= MIN_WIDTH_FOR_FAN && (
          <View style={styles.fan}>
            <PosterFan
              titles={blindMode ? [] : titles}
              posterWidth={posterWidth}
              spread={0.32}
              hasFallback
            />
          </View>
        )}
      </View>
      <View style={styles.shortcuts}>
        {lastSession && <RepeatShortcut lastVibe={lastSession} />}
        <HeroShortcut
          icon={UsersGroupRoundedIcon}
          label="Pick together"
          detail={lastSession ? 'Two moods' : 'Two moods, one phone, your matches'}
          onPress={() => navigation.navigate('Together')}
        />
      </View>
    </AiPanel>
  );
}

const styles = StyleSheet.create({
  panel: {marginHorizontal: spacing.md},
  main: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 20},
  introduction: {flex: 1, alignItems: 'flex-start', gap: 12, paddingVertical: spacing.md},
  fan: {paddingLeft: 34, paddingRight: 20},
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: withOpacity(colors.page, 0.3),
  },
});
