import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';

export function RequestBubble({text}: {text: string}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`You: ${text}`}
      style={[styles.bubble, styles.request]}>
      <Text selectable color={colors.textOnLight}>
        {text}
      </Text>
    </View>
  );
}

export function ReplyBubble({children}: {children: ReactNode}): ReactElement {
  return <View style={[styles.bubble, styles.reply]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.lg,
  },
  request: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.lilac,
  },
  reply: {...glassSurface, alignSelf: 'flex-start', borderBottomLeftRadius: radii.sm},
});
