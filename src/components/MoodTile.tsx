import {BlackHole3Icon} from '@solar-icons/react-native/bold/black-hole-3';
import {BoltIcon} from '@solar-icons/react-native/bold/bolt';
import {CompassIcon} from '@solar-icons/react-native/bold/compass';
import {CupHotIcon} from '@solar-icons/react-native/bold/cup-hot';
import {EmojiFunnyCircleIcon} from '@solar-icons/react-native/bold/emoji-funny-circle';
import {GhostIcon} from '@solar-icons/react-native/bold/ghost';
import {HeartIcon} from '@solar-icons/react-native/bold/heart';
import {LightbulbIcon} from '@solar-icons/react-native/bold/lightbulb';
import {MasksIcon} from '@solar-icons/react-native/bold/masks';
import {MoonFogIcon} from '@solar-icons/react-native/bold/moon-fog';
import {SunriseIcon} from '@solar-icons/react-native/bold/sunrise';
import {WaterdropIcon} from '@solar-icons/react-native/bold/waterdrop';
import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {type Mood, MOOD_NAMES} from '../domain/vocabulary';
import {
  glassSurface,
  moodColors,
  radii,
  selectedSurface,
  spacing,
  withOpacity,
} from '../styles/theme';
import {Glyph} from './Glyph';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MOOD_ICONS: Record<Mood, Icon> = {
  cozy: CupHotIcon,
  funny: EmojiFunnyCircleIcon,
  romantic: HeartIcon,
  thrilling: BoltIcon,
  scary: GhostIcon,
  dark: MoonFogIcon,
  'mind-bending': BlackHole3Icon,
  emotional: WaterdropIcon,
  adventurous: CompassIcon,
  inspiring: SunriseIcon,
  quirky: MasksIcon,
  thoughtful: LightbulbIcon,
};

interface MoodTileProps {
  mood: Mood;
  /** Given in a single choice, where the tile is a radio button. */
  selected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function MoodTile({mood, selected, onPress, style}: MoodTileProps): ReactElement {
  const color = moodColors[mood];
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={MOOD_NAMES[mood]}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.tile,
        {backgroundColor: withOpacity(color, 0.15)},
        selected && selectedSurface,
        style,
      ]}>
      <View style={styles.watermark}>
        <Glyph icon={MOOD_ICONS[mood]} size={64} color={color} />
      </View>
      <Glyph icon={MOOD_ICONS[mood]} color={color} />
      <Text variant="label" numberOfLines={1}>
        {MOOD_NAMES[mood]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...glassSurface,
    minHeight: 68,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingLeft: 11,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  watermark: {
    position: 'absolute',
    top: -10,
    right: -12,
    opacity: 0.11,
    transform: [{rotate: '12deg'}],
  },
});
