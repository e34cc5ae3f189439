import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {type MoodAndEnergy, VibeForm} from '../../components/VibeForm';
import {useSubmitVibe} from '../../hooks/usePicks';
import type {ScreenProps} from '../../navigation/routes';
import {createId} from '../../services/createId';
import {colors, spacing, tints} from '../../styles/theme';
import {type Format, FormatFields} from './FormatFields';

const MAX_RECENT_TEXT_LENGTH = 200;

export function VibeCheckScreen({navigation}: ScreenProps<'VibeCheck'>): ReactElement {
  const [format, setFormat] = useState<Format>({kind: null, maxRuntimeMinutes: null});
  const [recentText, setRecentText] = useState('');
  const {mutate, isPending, error} = useSubmitVibe();

  function submitVibe(moodAndEnergy: MoodAndEnergy): void {
    // The form still takes taps while the deck slides in.
    if (!navigation.isFocused()) {
      return;
    }
    const deckId = createId();
    const vibe = {...moodAndEnergy, ...format, recentText: recentText.trim()};
    mutate(
      {deckId, vibe, dealtIds: []},
      {onSuccess: () => navigation.navigate('Deck', {vibe, deckId})},
    );
  }

  const isAtLimit = recentText.length === MAX_RECENT_TEXT_LENGTH;
  return (
    <Screen tint={tints.violet}>
      <ScreenHeader title="Vibe check" />
      <VibeForm
        submitLabel="Show my five"
        submitIcon={StarsIcon}
        isBusy={isPending}
        error={error}
        onSubmit={submitVibe}>
        <View style={styles.options}>
          <FormatFields format={format} onChange={setFormat} />
          <TextField
            label="Seen anything lately?"
            placeholder="Seen anything lately? (optional)"
            value={recentText}
            onChangeText={setRecentText}
            maxLength={MAX_RECENT_TEXT_LENGTH}
            autoCorrect={false}
            returnKeyType="done"
            trailing={
              <Text
                variant="caption"
                color={isAtLimit ? colors.warning : colors.textSupporting}
                style={styles.counter}>
                {`${recentText.length}/${MAX_RECENT_TEXT_LENGTH}`}
              </Text>
            }
          />
        </View>
      </VibeForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
  counter: {paddingRight: 14, fontVariant: ['tabular-nums']},
});
