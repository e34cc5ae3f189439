import {TrashBinTrashIcon} from '@solar-icons/react-native/linear/trash-bin-trash';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Poster} from '../../components/Poster';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {findWatchService, formatLength, joinFacts} from '../../domain/format';
import type {Title} from '../../domain/title';
import {SERVICE_NAMES} from '../../domain/vocabulary';
import {formatEndTime} from '../../domain/watchTime';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {useSettings} from '../../hooks/useUserData';
import {colors, glassSurface, radii, sizes, spacing} from '../../styles/theme';

const POSTER_WIDTH = 88;
const PADDING = 12;
export const QUEUE_ROW_HEIGHT = POSTER_WIDTH / sizes.posterAspectRatio + 2 * PADDING;

interface QueueRowProps {
  title: Title;
  now: Date;
  onChoose: () => void;
  onRemove: () => void;
}

export function QueueRow({title, now, onChoose, onRemove}: QueueRowProps): ReactElement {
  const openTitle = useOpenTitle();
  const service = findWatchService(title, useSettings().services);
  const endTime = formatEndTime(title, now);
  return (
    <View testID={`queue-row-${title.id}`} style={styles.row}>
      <Touchable aria-label={`${title.name}, ${title.year}`} onPress={() => openTitle(title)}>
        <Poster title={title} width={POSTER_WIDTH} />
      </Touchable>
      <View style={styles.details}>
        <Text variant="section" numberOfLines={2}>
          {title.name}
        </Text>
        <Text variant="caption" color={colors.textSupporting}>
          {joinFacts(title.year, formatLength(title), service && SERVICE_NAMES[service])}
        </Text>
        {endTime && (
          <Text variant="caption" color={colors.success}>
            {endTime}
          </Text>
        )}
        <View style={styles.actions}>
          <Button
            label="Pick this one"
            accessibilityLabel={`Pick this one: ${title.name}`}
            variant="light"
            compact
            onPress={onChoose}
            style={styles.choose}
          />
          <IconButton icon={TrashBinTrashIcon} label={`Remove ${title.name}`} onPress={onRemove} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...glassSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginHorizontal: spacing.md,
    padding: PADDING,
    borderRadius: radii.lg,
  },
  details: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  choose: {flexShrink: 1},
});
