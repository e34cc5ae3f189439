import type {Icon} from '@solar-icons/react-native/lib/types';
import {type ReactElement, type ReactNode, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';

import type {Vibe} from '../domain/records';
import {useBottomClearance} from '../hooks/useBottomClearance';
import {getErrorMessage} from '../services/apiError';
import {colors, spacing} from '../styles/theme';
import {Button} from './Button';
import {EdgeFade} from './EdgeFade';
import {EnergySlider} from './EnergySlider';
import {InlineMessage} from './InlineMessage';
import {MoodPicker} from './MoodPicker';

const DEFAULT_ENERGY = 3;

export type MoodAndEnergy = Pick<Vibe, 'mood' | 'energy'>;

interface VibeFormProps {
  initialValue?: MoodAndEnergy | null;
  introduction?: ReactNode;
  /** Further fields, shown below the moods. */
  children?: ReactNode;
  submitLabel: string;
  submitIcon?: Icon;
  isBusy?: boolean;
  error?: Error | null;
  onSubmit: (value: MoodAndEnergy) => void;
}

/** Takes one person's energy and mood. The submit button stays above the keyboard. */
export function VibeForm({
  initialValue,
  introduction,
  children,
  submitLabel,
  submitIcon,
  isBusy,
  error,
  onSubmit,
}: VibeFormProps): ReactElement {
  const bottomClearance = useBottomClearance();
  const [energy, setEnergy] = useState(initialValue?.energy ?? DEFAULT_ENERGY);
  const [mood, setMood] = useState(initialValue?.mood ?? null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  function submitForm(): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (mood) {
      onSubmit({mood, energy});
    }
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.md}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {introduction}
        <EnergySlider energy={energy} onChange={setEnergy} />
        <MoodPicker mood={mood} onChange={setMood} />
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: bottomClearance - spacing.sm}}>
        <View style={styles.fadeAnchor}>
          <EdgeFade height={spacing.md} />
        </View>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, {paddingBottom: bottomClearance}]}>
          {hasSubmitted && !mood && <InlineMessage message="Choose a mood first" />}
          {error && <InlineMessage message={getErrorMessage(error)} />}
          <Button label={submitLabel} icon={submitIcon} isBusy={isBusy} onPress={submitForm} />
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm},
  fadeAnchor: {height: 0},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    backgroundColor: colors.page,
  },
});
