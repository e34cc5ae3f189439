import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import {type ReactElement, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {AiPanel} from '../../components/AiPanel';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {FadeIn} from '../../components/FadeIn';
import {Glyph} from '../../components/Glyph';
import {PromptField} from '../../components/PromptField';
import {Text} from '../../components/Text';
import {TypingIndicator} from '../../components/TypingIndicator';
import {buildTasteProfile} from '../../domain/preferences';
import type {Title} from '../../domain/title';
import {useServices} from '../../hooks/useAppContext';
import {usePrompt} from '../../hooks/usePrompt';
import {colors, spacing} from '../../styles/theme';

const MAX_QUESTION_LENGTH = 300;
const SUGGESTED_QUESTIONS = [
  'Is it scary?',
  'OK for kids?',
  'Will I like it?',
  'Is it sad?',
  'Is it funny?',
  'How long is it?',
];

interface Exchange {
  question: string;
  answer: string;
}

export function AskPanel({title}: {title: Title}): ReactElement {
  const {api, store, analytics} = useServices();
  const [exchange, setExchange] = useState<Exchange | null>(null);
  const prompt = usePrompt(async ({text: question}) => {
    const {answer} = await api.getAnswer({
      titleId: title.id,
      question,
      tasteProfile: buildTasteProfile(store.getData()),
    });
    setExchange({question, answer});
    AccessibilityInfo.announceForAccessibility(answer);
    analytics.trackEvent('question_asked', title.id);
  });
  const {pendingPrompt} = prompt;
  const currentQuestion = pendingPrompt?.text ?? exchange?.question;

  return (
    <AiPanel style={styles.panel}>
      <View style={styles.heading}>
        <Glyph icon={StarsIcon} size={20} color={colors.lilac} />
        <Text role="heading" variant="section">
          Ask about this
        </Text>
      </View>
      <ChipRow label="Suggested questions" style={styles.suggestions}>
        {SUGGESTED_QUESTIONS.map(text => (
          <Chip
            key={text}
            label={text}
            selected={text === currentQuestion}
            onPress={() => prompt.send({text})}
          />
        ))}
      </ChipRow>
      {currentQuestion && (
        <FadeIn style={styles.exchange}>
          <Text variant="label" color={colors.lilac}>
            {currentQuestion}
          </Text>
          {pendingPrompt ? <TypingIndicator /> : <Text selectable>{exchange?.answer}</Text>}
        </FadeIn>
      )}
      <PromptField
        prompt={prompt}
        label="Your question"
        placeholder="Ask anything, no spoilers"
        sendLabel="Send question"
        maxLength={MAX_QUESTION_LENGTH}
      />
    </AiPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm, padding: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  suggestions: {marginHorizontal: -spacing.md},
  exchange: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
