import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {InlineMessage} from '../../components/InlineMessage';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {isPersonaDue} from '../../domain/tasteMetrics';
import {useServices} from '../../hooks/useAppContext';
import {useUserData} from '../../hooks/useUserData';
import {getErrorMessage, isApiError} from '../../services/apiError';
import {colors, radii, spacing} from '../../styles/theme';
import {Persona} from './Persona';

function PersonaSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Finding your taste twin"
      style={styles.skeleton}>
      <Text variant="label" color={colors.lilac} style={styles.status}>
        Finding your taste twin…
      </Text>
      <Skeleton width={220} height={26} radius={radii.sm} />
      <Skeleton width="92%" height={14} radius={radii.sm} />
      <Skeleton width="70%" height={14} radius={radii.sm} />
    </View>
  );
}

/** The persona, with the state of its rewrite. An earlier persona stays until the next one arrives. */
export function PersonaSection(): ReactElement {
  const {personaWriter} = useServices();
  const {archetype, persona} = useUserData(data => data.tasteProfile);
  const isDue = useUserData(isPersonaDue);
  const {error} = useStore(personaWriter.state);
  const hasFailed = isDue && error !== null;

  return (
    <View style={styles.section}>
      {archetype !== '' && <Persona archetype={archetype} persona={persona} />}
      {archetype === '' && !hasFailed && <PersonaSkeleton />}
      {archetype === '' && hasFailed && (
        <Text role="heading" variant="cardTitle" centered>
          Your taste twin is on its way
        </Text>
      )}
      {hasFailed &&
        (isApiError(error, 'offline') ? (
          <InlineMessage
            tone="info"
            message="You’re offline. Your taste twin updates when you reconnect."
          />
        ) : (
          <InlineMessage
            message={getErrorMessage(error)}
            action={{label: 'Try again', onPress: () => personaWriter.rewriteIfDue()}}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 12},
  skeleton: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs},
  status: {paddingVertical: spacing.xs},
});
