import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useBottomClearance} from '../../hooks/useBottomClearance';
import {colors, spacing} from '../../styles/theme';
import {FadeIn} from '../FadeIn';
import {Text} from '../Text';
import {Watermark} from '../Watermark';

interface DeckSummaryProps {
  watermark: string;
  artwork: ReactNode;
  heading: string;
  description: string;
  /** The buttons at the bottom of the screen. */
  children: ReactNode;
}

/** The page that follows or precedes a run of cards. */
export function DeckSummary({
  watermark,
  artwork,
  heading,
  description,
  children,
}: DeckSummaryProps): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.page, {paddingBottom}]}>
      <FadeIn style={styles.content}>
        <Watermark text={watermark} style={styles.watermark} />
        {artwork}
        <View style={styles.text}>
          <Text role="heading" variant="screenTitle" centered>
            {heading}
          </Text>
          <Text color={colors.textSupporting} centered>
            {description}
          </Text>
        </View>
      </FadeIn>
      <FadeIn style={styles.actions}>{children}</FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, overflow: 'hidden'},
  content: {flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.lg},
  watermark: {marginBottom: -28},
  text: {gap: spacing.sm, paddingTop: spacing.xl, paddingHorizontal: spacing.lg},
  actions: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
