import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {FadeIn} from '../../components/FadeIn';
import {Text} from '../../components/Text';
import {colors, spacing} from '../../styles/theme';

interface QuestionPageProps {
  question: string;
  explanation: string;
  children: ReactNode;
}

export function QuestionPage({question, explanation, children}: QuestionPageProps): ReactElement {
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <FadeIn style={styles.page}>
        <Text role="heading" variant="screenTitle" centered>
          {question}
        </Text>
        <Text color={colors.textSupporting} centered style={styles.explanation}>
          {explanation}
        </Text>
        <View style={styles.answer}>{children}</View>
      </FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  page: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md},
  explanation: {paddingHorizontal: spacing.sm},
  answer: {flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm},
});
