import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatTitleFacts} from '../../domain/format';
import type {RankedTitle} from '../../domain/picks';
import {useSettings} from '../../hooks/useUserData';
import {colors, spacing} from '../../styles/theme';
import {FadeIn} from '../FadeIn';
import {Text} from '../Text';

/** A longer name is set smaller, which leaves the reason its three lines. */
const MAX_LARGE_NAME_LENGTH = 26;

export function CardDetails({card: {title, reason}}: {card: RankedTitle}): ReactElement {
  const {services} = useSettings();
  return (
    <FadeIn key={title.id} style={styles.details}>
      <Text
        testID="card-name"
        variant={title.name.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'cardTitle'}
        centered
        numberOfLines={2}>
        {title.name}
      </Text>
      <Text variant="caption" color={colors.textSupporting} centered>
        {formatTitleFacts(title, services)}
      </Text>
      <Text testID="card-reason" centered style={styles.reason}>
        {reason}
      </Text>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  details: {gap: spacing.xs, paddingTop: 20, paddingHorizontal: spacing.lg},
  reason: {marginTop: 2},
});
