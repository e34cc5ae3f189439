import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useServices} from '../hooks/useAppContext';
import {colors, spacing} from '../styles/theme';
import {InlineMessage} from './InlineMessage';

/** Reports a failed write or a corrupt value below every screen, where it covers no control. */
export function StorageNotice(): ReactElement | null {
  const {store} = useServices();
  const insets = useSafeAreaInsets();
  const hasUnsavedChanges = useStore(store.state, state => state.hasUnsavedChanges);
  const hasCorruptValues = useStore(store.state, state => state.corruptValueCount > 0);

  if (!hasUnsavedChanges && !hasCorruptValues) {
    return null;
  }
  return (
    <View style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
      {hasUnsavedChanges ? (
        <InlineMessage
          message="Couldn’t save your latest changes. Your phone may be out of space."
          action={{label: 'Try again', onPress: () => store.flush()}}
        />
      ) : (
        <InlineMessage
          message="Part of your saved data was damaged and has been set aside. The rest is intact."
          action={{label: 'OK', onPress: () => store.dismissCorruptionNotice()}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.md, paddingTop: spacing.sm, backgroundColor: colors.page},
});
