import {BellIcon} from '@solar-icons/react-native/bold/bell';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {useServices} from '../../hooks/useAppContext';
import {spacing} from '../../styles/theme';

export function ReminderButtons({
  onAnswer,
}: {
  onAnswer: (reminderOn: boolean) => void;
}): ReactElement {
  const {reminder} = useServices();
  // The setting stays on after a refusal, so that Settings explains how to grant the permission.
  const {mutate, isPending} = useMutation({
    mutationFn: () => reminder.requestPermission(),
    onSettled: () => onAnswer(true),
  });
  return (
    <View style={styles.row}>
      <Button label="Not now" variant="glass" onPress={() => onAnswer(false)} />
      <Button
        label="Remind me"
        icon={BellIcon}
        isBusy={isPending}
        onPress={() => mutate()}
        style={styles.accept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  accept: {flex: 1},
});
