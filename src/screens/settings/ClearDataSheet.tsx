import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {Sheet} from '../../components/Sheet';
import {useAdapters, useServices} from '../../hooks/useAppContext';
import {clearAllData} from '../../services/appServices';

export function ClearDataSheet({onClose}: {onClose: () => void}): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const adapters = useAdapters();
  const clearMutation = useMutation({
    mutationFn: () => clearAllData(services, adapters),
    onSuccess: () => {
      onClose();
      navigation.dispatch(StackActions.popToTop());
    },
  });
  return (
    <Sheet
      title="Clear all data?"
      description="This erases your queue, swipes, ratings, chats and settings, and cancels your reminder. Without a backup, there’s no way back."
      onClose={onClose}>
      {clearMutation.isError && <InlineMessage message="Couldn’t clear everything. Try again." />}
      <Button
        variant="danger"
        label="Clear everything"
        isBusy={clearMutation.isPending}
        onPress={() => clearMutation.mutate()}
      />
      <Button variant="glass" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
