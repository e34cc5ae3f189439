import {MagnifierIcon} from '@solar-icons/react-native/bold/magnifier';
import {ShieldCheckIcon} from '@solar-icons/react-native/bold/shield-check';
import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {InlineMessage} from '../../components/InlineMessage';
import {ScrollPage} from '../../components/ScrollPage';
import {formatCount, formatNumber} from '../../domain/format';
import type {WatchHistory} from '../../domain/watchHistory/parseHistory';
import {useServices} from '../../hooks/useAppContext';
import {isApiError, OFFLINE_MESSAGE} from '../../services/apiError';
import {type HistoryMatches, matchHistory} from '../../services/matchHistory';
import {colors, radii, spacing} from '../../styles/theme';

interface MatchStepProps {
  history: WatchHistory;
  onMatched: (matches: HistoryMatches) => void;
  onCancel: () => void;
}

function ProgressBar({percentage}: {percentage: number}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Matching"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

/** Asks for consent, then matches. Leaving the step stops the requests. */
export function MatchStep({
  history: {rows, sourceName},
  onMatched,
  onCancel,
}: MatchStepProps): ReactElement {
  const {api} = useServices();
  const abortController = useRef<AbortController>(null);
  const [doneCount, setDoneCount] = useState(0);
  const matchMutation = useMutation({
    mutationFn: () => {
      abortController.current = new AbortController();
      return matchHistory(api, rows, abortController.current.signal, setDoneCount);
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  const sentFields = rows.some(row => row.entry.imdbId)
    ? 'names, years and IMDb ids'
    : 'names and years';
  const footer = (
    <>
      {matchMutation.isError && (
        <InlineMessage
          message={
            isApiError(matchMutation.error, 'offline')
              ? OFFLINE_MESSAGE
              : 'Couldn’t match your titles right now'
          }
        />
      )}
      {matchMutation.isPending ? (
        <ProgressBar percentage={Math.round((doneCount / rows.length) * 100)} />
      ) : (
        <Button
          label="Send and match"
          onPress={() => matchMutation.mutate(undefined, {onSuccess: onMatched})}
        />
      )}
      <Button variant="glass" label="Cancel" onPress={onCancel} />
    </>
  );
  return (
    <ScrollPage footer={footer}>
      {matchMutation.isPending ? (
        <EmptyState
          icon={MagnifierIcon}
          message="Finding your titles"
          detail={`${formatNumber(doneCount)} of ${formatCount(rows.length, 'title')} checked`}
        />
      ) : (
        <EmptyState
          icon={ShieldCheckIcon}
          message={`Match ${formatCount(rows.length, 'title')} from ${sourceName}?`}
          detail={`Their ${sentFields} are sent to our server, which stores none of them. No ratings or dates are sent.`}
        />
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    marginVertical: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: {minWidth: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.violet},
});
