import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {formatCount, formatDate} from '../../domain/format';
import {purgeExpiredQueueItems} from '../../domain/queue';
import type {UserData} from '../../domain/records';
import {useServices} from '../../hooks/useAppContext';
import {SAVE_FAILED_MESSAGE} from '../../services/pickTextFile';
import type {Backup} from '../../store/backupFile';

function describeUserData({swipes, watched, ratings}: UserData): string {
  return `${formatCount(swipes.length, 'swipe')}, ${formatCount(watched.length, 'watched title')} and ${formatCount(ratings.length, 'rating')}`;
}

interface RestoreSheetProps {
  backup: Backup;
  onClose: () => void;
}

export function RestoreSheet({backup, onClose}: RestoreSheetProps): ReactElement {
  const {store} = useServices();
  const showToast = useToast();
  const restoreMutation = useMutation({
    mutationFn: () =>
      store.commit(() => purgeExpiredQueueItems(backup.records, new Date()), backup.titles),
    onSuccess: () => {
      onClose();
      showToast({message: 'Backup restored'});
    },
  });
  return (
    <Sheet
      title={`Restore from ${formatDate(new Date(backup.createdAt))}?`}
      description={`This backup has ${describeUserData(backup.records)}. It replaces everything now on this phone.`}
      onClose={onClose}>
      {restoreMutation.isError && <InlineMessage message={SAVE_FAILED_MESSAGE} />}
      <Button
        variant="danger"
        label="Replace my data"
        isBusy={restoreMutation.isPending}
        onPress={() => restoreMutation.mutate()}
      />
      <Button variant="glass" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
