import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';

interface PersonaProps {
  archetype: string;
  persona: string;
  /** Turns off font scaling and bounds the line count, for an exported image. */
  isStatic?: boolean;
}

export function Persona({archetype, persona, isStatic = false}: PersonaProps): ReactElement {
  const allowFontScaling = !isStatic;
  return (
    <View style={styles.persona}>
      <View style={styles.badge}>
        <Glyph icon={StarsIcon} size={14} color={colors.lilac} />
        <Text variant="label" color={colors.lilac} allowFontScaling={allowFontScaling}>
          Your taste twin
        </Text>
      </View>
      <Text
        role="heading"
        variant="cardTitle"
        centered
        allowFontScaling={allowFontScaling}
        adjustsFontSizeToFit={isStatic}
        numberOfLines={isStatic ? 1 : undefined}
        style={styles.archetype}>
        {archetype}
      </Text>
      <Text
        color={colors.textSupporting}
        centered
        allowFontScaling={allowFontScaling}
        numberOfLines={isStatic ? 5 : undefined}>
        {persona}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  persona: {gap: 6},
  badge: {
    ...glassSurface,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  archetype: {fontSize: 24, lineHeight: 30},
});
