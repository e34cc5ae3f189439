import {UserRoundedIcon} from '@solar-icons/react-native/bold/user-rounded';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {type Mood, MOOD_NAMES} from '../../domain/vocabulary';
import {useAdapters} from '../../hooks/useAppContext';
import {
  colors,
  glassSurface,
  gradients,
  moodColors,
  radii,
  spacing,
  withOpacity,
} from '../../styles/theme';

export type Person = 'owner' | 'guest';

const PERSON_NAMES: Record<Person, string> = {owner: 'You', guest: 'Your guest'};

const PEOPLE: Person[] = ['owner', 'guest'];
const HALO_DIAMETERS = [116, 88];

interface PeopleIllustrationProps {
  moods: Record<Person, Mood>;
  /** The person whose card is in front; both are level without it. */
  activePerson?: Person;
}

/** Two cards that lean on each other, each in the colour of one person's mood. */
export function PeopleIllustration({moods, activePerson}: PeopleIllustrationProps): ReactElement {
  const {Gradient} = useAdapters();
  return (
    <View aria-hidden style={styles.pair}>
      {PEOPLE.map(person => {
        const color = moodColors[moods[person]];
        const isWaiting = activePerson !== undefined && activePerson !== person;
        const transform = [
          {rotate: person === 'owner' ? '-8deg' : '8deg'},
          {scale: isWaiting ? 0.86 : 1},
        ];
        return (
          <View
            key={person}
            style={[styles.card, person === activePerson && styles.active, {transform}]}>
            <Gradient colors={gradients.aiPanel} style={StyleSheet.absoluteFill} />
            <Gradient
              colors={[withOpacity(color, isWaiting ? 0.15 : 0.55), withOpacity(color, 0)]}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.portrait}>
              {HALO_DIAMETERS.map(diameter => (
                <View key={diameter} style={[styles.halo, {width: diameter, height: diameter}]} />
              ))}
              <Glyph
                icon={UserRoundedIcon}
                size={52}
                color={isWaiting ? colors.textSupporting : colors.text}
              />
            </View>
            <Text variant="section" centered allowFontScaling={false}>
              {PERSON_NAMES[person]}
            </Text>
            <Text variant="label" color={color} centered allowFontScaling={false}>
              {MOOD_NAMES[moods[person]]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', justifyContent: 'center'},
  card: {
    ...glassSurface,
    width: 148,
    height: 216,
    marginHorizontal: -spacing.xs,
    paddingBottom: spacing.md,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  active: {zIndex: 1},
  portrait: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  halo: {position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.glass},
});
