import {ShieldCheckIcon} from '@solar-icons/react-native/bold/shield-check';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {FadeIn} from '../../components/FadeIn';
import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {colors, spacing} from '../../styles/theme';
import {PosterWall} from './PosterWall';

export function WelcomePage(): ReactElement {
  return (
    <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
      <PosterWall />
      <FadeIn style={styles.text}>
        <Text variant="label" color={colors.lilac} centered style={styles.wordmark}>
          DUSKREEL
        </Text>
        <Text role="heading" variant="screenTitle" centered>
          {'Less scrolling.\nMore watching.'}
        </Text>
        <Text color={colors.textSupporting} centered>
          Say how you feel, get five picks.
        </Text>
        <Card style={styles.disclosure}>
          <Glyph icon={ShieldCheckIcon} color={colors.success} />
          <Text variant="caption" color={colors.textSupporting} style={styles.disclosureText}>
            <Text variant="label">No account. Your personal data stays on this phone. </Text>
            We collect anonymous usage counts, which you can turn off in Settings.
          </Text>
        </Card>
      </FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  text: {gap: spacing.sm, paddingHorizontal: spacing.md},
  wordmark: {letterSpacing: 4},
  disclosure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: spacing.sm,
    paddingVertical: 12,
  },
  disclosureText: {flex: 1},
});
