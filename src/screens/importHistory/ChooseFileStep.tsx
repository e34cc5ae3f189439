import {ClapperboardIcon} from '@solar-icons/react-native/linear/clapperboard';
import {ImportIcon} from '@solar-icons/react-native/linear/import';
import {StarIcon} from '@solar-icons/react-native/linear/star';
import {TvIcon} from '@solar-icons/react-native/linear/tv';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {InfoCard} from '../../components/InfoCard';
import {InlineMessage} from '../../components/InlineMessage';
import {ScrollPage} from '../../components/ScrollPage';
import {Text} from '../../components/Text';
import {formatCount} from '../../domain/format';
import {
  MAX_HISTORY_ROW_COUNT,
  parseWatchHistory,
  type WatchHistory,
} from '../../domain/watchHistory/parseHistory';
import {useAdapters} from '../../hooks/useAppContext';
import {getFileErrorMessage, pickTextFile} from '../../services/pickTextFile';
import {colors, spacing} from '../../styles/theme';

const MAX_FILE_MEGABYTES = 10;

export function ChooseFileStep({
  onParsed,
}: {
  onParsed: (history: WatchHistory) => void;
}): ReactElement {
  const adapters = useAdapters();
  const pickMutation = useMutation({
    mutationFn: async () => {
      const file = await pickTextFile(adapters, MAX_FILE_MEGABYTES);
      if (file) {
        onParsed(parseWatchHistory(file.name, file.text));
      }
    },
  });

  const footer = (
    <>
      {pickMutation.isError && <InlineMessage message={getFileErrorMessage(pickMutation.error)} />}
      <Button
        label="Choose a CSV file"
        icon={ImportIcon}
        isBusy={pickMutation.isPending}
        onPress={() => pickMutation.mutate()}
      />
      <Text
        variant="caption"
        color={colors.textSupporting}
        centered>{`Up to ${MAX_FILE_MEGABYTES} MB and ${formatCount(MAX_HISTORY_ROW_COUNT, 'row')}`}</Text>
    </>
  );
  return (
    <ScrollPage footer={footer}>
      <View style={styles.introduction}>
        <Text role="heading" variant="screenTitle">
          Skip what you’ve seen
        </Text>
        <Text color={colors.textSupporting}>
          Watched titles leave your suggestions, and your ratings shape your taste.
        </Text>
      </View>
      <InfoCard
        icon={ClapperboardIcon}
        title="Letterboxd"
        text="Export your data in its settings, unzip it, and choose ratings.csv, diary.csv or watched.csv."
      />
      <InfoCard
        icon={StarIcon}
        title="IMDb"
        text="Open Your ratings on its website and choose Export."
      />
      <InfoCard
        icon={TvIcon}
        title="Netflix"
        text="Open your profile’s Viewing activity and choose Download all."
      />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({introduction: {gap: spacing.sm, paddingVertical: spacing.md}});
