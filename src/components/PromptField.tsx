import {ArrowUpIcon} from '@solar-icons/react-native/linear/arrow-up';
import type {ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {PromptState} from '../hooks/usePrompt';
import {getErrorMessage} from '../services/apiError';
import {colors, spacing} from '../styles/theme';
import {IconButton} from './IconButton';
import {InlineMessage} from './InlineMessage';
import {Text} from './Text';
import {TextField} from './TextField';

/** The counter appears when the draft reaches this share of `maxLength`. */
const COUNTER_THRESHOLD = 0.8;

interface PromptFieldProps {
  prompt: PromptState;
  label: string;
  placeholder: string;
  sendLabel: string;
  maxLength: number;
  /** Makes the surfaces opaque, for a field that content scrolls under. */
  isFloating?: boolean;
}

/** The input of an AI request, with its send button and the message of a failed request. */
export function PromptField({
  prompt,
  label,
  placeholder,
  sendLabel,
  maxLength,
  isFloating = false,
}: PromptFieldProps): ReactElement {
  const {draft} = prompt;
  const text = draft.trim();

  function sendDraft(): void {
    if (text) {
      Keyboard.dismiss();
      prompt.send({text, isTyped: true});
    }
  }

  return (
    <View style={styles.container}>
      {prompt.error && (
        <InlineMessage
          message={getErrorMessage(prompt.error)}
          action={{label: 'Try again', onPress: prompt.retry}}
          style={isFloating && styles.floatingMessage}
        />
      )}
      <TextField
        label={label}
        placeholder={placeholder}
        value={draft}
        maxLength={maxLength}
        enterKeyHint="send"
        multiline
        blurOnSubmit
        onChangeText={prompt.setDraft}
        onSubmitEditing={sendDraft}
        style={[styles.field, isFloating && styles.floatingField]}
        trailing={
          <View style={styles.trailing}>
            {draft.length >= maxLength * COUNTER_THRESHOLD && (
              <Text
                variant="tab"
                maxFontSizeMultiplier={1.4}
                color={
                  draft.length < maxLength ? colors.textSupporting : colors.warning
                }>{`${draft.length}/${maxLength}`}</Text>
            )}
            <IconButton
              icon={ArrowUpIcon}
              label={sendLabel}
              variant={text || isFloating ? 'main' : 'glass'}
              disabled={!text || prompt.pendingPrompt !== null}
              onPress={sendDraft}
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  field: {paddingVertical: spacing.xs},
  trailing: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: spacing.xs,
  },
  floatingField: {backgroundColor: '#281A2D'},
  floatingMessage: {backgroundColor: '#33191D'},
});
