import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomClearance} from '../hooks/useBottomClearance';
import {colors, glassSurface, radii, spacing} from '../styles/theme';
import {FadeIn} from './FadeIn';
import {Text} from './Text';

interface SheetProps {
  title: string;
  description?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over a dimmed page, open while it is mounted. It holds a control that closes it. */
export function Sheet({title, description, onClose, children}: SheetProps): ReactElement {
  const padding = {
    paddingTop: useSafeAreaInsets().top + spacing.md,
    paddingBottom: useBottomClearance(),
  };
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <View onAccessibilityEscape={onClose} style={[styles.overlay, padding]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <FadeIn style={styles.panel}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <Text role="heading" variant="cardTitle">
                {title}
              </Text>
              {description && <Text color={colors.textSupporting}>{description}</Text>}
            </View>
            {children}
          </ScrollView>
        </FadeIn>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  panel: {
    ...glassSurface,
    flexShrink: 1,
    borderRadius: radii.xl,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  content: {gap: spacing.md, padding: spacing.lg},
  heading: {gap: spacing.sm},
});
