import {BlackHole3Icon} from '@solar-icons/react-native/bold/black-hole-3';
import {BoltIcon} from '@solar-icons/react-native/bold/bolt';
import {EmojiFunnyCircleIcon} from '@solar-icons/react-native/bold/emoji-funny-circle';
import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import {WaterdropIcon} from '@solar-icons/react-native/bold/waterdrop';
import {ArrowRightUpIcon} from '@solar-icons/react-native/linear/arrow-right-up';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {Illustration} from '../../components/EmptyState';
import {FadeIn} from '../../components/FadeIn';
import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {Watermark} from '../../components/Watermark';
import {colors, glassSurface, moodColors, radii, spacing} from '../../styles/theme';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 800;
const STARTERS = [
  {text: 'Funny, under 100 minutes', icon: EmojiFunnyCircleIcon, color: moodColors.funny},
  {text: 'Like Inception, but a series', icon: BlackHole3Icon, color: moodColors['mind-bending']},
  {text: 'A heist movie with a twist', icon: BoltIcon, color: moodColors.thrilling},
  {text: 'Something to make me cry', icon: WaterdropIcon, color: moodColors.emotional},
];

interface StarterPromptsProps {
  bottomClearance: number;
  onSelect: (text: string) => void;
}

export function StarterPrompts({bottomClearance, onSelect}: StarterPromptsProps): ReactElement {
  const {height, fontScale} = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, {paddingBottom: bottomClearance}]}>
      <FadeIn style={styles.introduction}>
        <Watermark text="Ask away" style={hasIllustration && styles.watermark} />
        {hasIllustration && <Illustration icon={StarsIcon} />}
        <Text color={colors.textSupporting} centered style={styles.hint}>
          Name a feeling, a film you loved, an actor or how long you have.
        </Text>
      </FadeIn>
      <View style={styles.starters}>
        {STARTERS.map(({text, icon, color}) => (
          <Touchable
            key={text}
            aria-label={text}
            onPress={() => onSelect(text)}
            style={styles.starter}>
            <Glyph icon={icon} size={20} color={color} />
            <Text style={styles.text}>{text}</Text>
            <Glyph icon={ArrowRightUpIcon} size={16} color={colors.textSupporting} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md},
  introduction: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  watermark: {marginBottom: -12},
  hint: {maxWidth: 300, marginTop: spacing.sm},
  starters: {gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
  starter: {
    ...glassSurface,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  text: {flex: 1},
});
