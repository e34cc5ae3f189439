import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ThreadSummary} from '../../domain/chat';
import {formatDate} from '../../domain/format';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';

interface ThreadSheetProps {
  threads: ThreadSummary[];
  onSelect: (thread: string) => void;
  onClose: () => void;
}

export function ThreadSheet({threads, onSelect, onClose}: ThreadSheetProps): ReactElement {
  return (
    <Sheet
      title="Earlier chats"
      description="Your latest chats are kept on this phone."
      onClose={onClose}>
      <View style={styles.list}>
        {threads.map(({thread, firstRequest, updatedAt}) => (
          <Touchable key={thread} onPress={() => onSelect(thread)} style={styles.row}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {firstRequest}
            </Text>
            <Text variant="caption" color={colors.textSupporting}>
              {formatDate(new Date(updatedAt))}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button label="Close" variant="glass" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {
    ...glassSurface,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.lg,
  },
});
