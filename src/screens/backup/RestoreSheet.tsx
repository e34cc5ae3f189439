import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {formatDate} from '../../domain/format';
import {purgeExpiredQueueItems} from '../../domain/queue';
import {useServices} from '../../hooks/useAppContext';
import {SAVE_FAILED_MESSAGE} from '../../services/pickTextFile';
import type {Backup} from '../../store/backupFile';
import {describeUserData} from './describeUserData';

interface RestoreSheetProps {
  backup: Backup;
  onClose: () => void;
}

export function RestoreSheet({backup, onClose}: RestoreSheetProps): ReactElement {
  const {store} = useServices();
  const showToast = useToast();
  const restoring = useMutation({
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
      {restoring.isError && <InlineMessage message={SAVE_FAILED_MESSAGE} />}
      <Button
        label="Replace my data"
        isBusy={restoring.isPending}
        onPress={() => restoring.mutate()}
      />
      <Button variant="glass" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
