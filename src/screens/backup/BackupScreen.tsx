import {ArchiveIcon} from '@solar-icons/react-native/bold/archive';
import {ExportIcon} from '@solar-icons/react-native/linear/export';
import {ImportIcon} from '@solar-icons/react-native/linear/import';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {InlineMessage} from '../../components/InlineMessage';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollPage} from '../../components/ScrollPage';
import {toLocalDay} from '../../domain/time';
import {useAdapters, useServices} from '../../hooks/useAppContext';
import {getFileErrorMessage, pickTextFile} from '../../services/pickTextFile';
import {createBackupText, parseBackupText} from '../../store/backupFile';
import {tints} from '../../styles/theme';
import {RestoreSheet} from './RestoreSheet';

const MAX_BACKUP_MEGABYTES = 100;

export function BackupScreen(): ReactElement {
  const {store} = useServices();
  const adapters = useAdapters();
  const shareMutation = useMutation({
    mutationFn: async () => {
      const now = new Date();
      await adapters.shareSheet.shareJsonFile(
        `duskreel-backup-${toLocalDay(now)}`,
        await createBackupText(store, now),
      );
    },
  });
  const pickMutation = useMutation({
    mutationFn: async () => {
      const file = await pickTextFile(adapters, MAX_BACKUP_MEGABYTES);
      return file && parseBackupText(file.text);
    },
  });

  const footer = (
    <>
      {shareMutation.isError && <InlineMessage message="Couldn’t create the backup. Try again." />}
      {pickMutation.isError && <InlineMessage message={getFileErrorMessage(pickMutation.error)} />}
      <Button
        label="Back up"
        icon={ExportIcon}
        isBusy={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
      />
      <Button
        variant="glass"
        label="Restore from a file"
        icon={ImportIcon}
        isBusy={pickMutation.isPending}
        onPress={() => pickMutation.mutate()}
      />
    </>
  );
  return (
    <Screen tint={tints.teal} tintOpacity={0.7}>
      <ScreenHeader title="Back up and restore" />
      <ScrollPage footer={footer}>
        <EmptyState
          icon={ArchiveIcon}
          message="This phone has the only copy"
          detail="A backup is one file with your swipes, ratings, watched titles, queue, chats and settings. Keep it somewhere private."
        />
      </ScrollPage>
      {pickMutation.data && (
        <RestoreSheet backup={pickMutation.data} onClose={pickMutation.reset} />
      )}
    </Screen>
  );
}
