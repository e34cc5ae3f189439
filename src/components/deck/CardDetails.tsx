import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatTitleFacts} from '../../domain/format';
import type {RankedTitle} from '../../domain/picks';
import {useSettings} from '../../hooks/useUserData';
import {colors, spacing} from '../../styles/theme';
import {FadeIn} from '../FadeIn';
import {Text} from '../Text';

export function CardDetails({card: {title, reason}}: {card: RankedTitle}): ReactElement {
  const {services} = useSettings();
  return (
    <FadeIn key={title.id} style={styles.details}>
      <Text testID="card-name" variant="cardTitle" centered numberOfLines={2}>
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
