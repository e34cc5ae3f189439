import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAdapters} from '../hooks/useAppContext';
import {colors, glassSurface, radii, spacing, withOpacity} from '../styles/theme';
import {Button} from './Button';
import {FadeIn} from './FadeIn';
import {Glyph} from './Glyph';
import {Text} from './Text';

const SKY_COLORS = ['#24125C', '#7B2A86', '#E0567A'];
const HALO_DIAMETERS = [132, 104, 78];

interface EmptyStateProps {
  icon: Icon;
  message: string;
  detail?: string;
  action?: {label: string; icon?: Icon; onPress: () => void};
}

/** A blank poster at dusk, with `icon` as its sun, between two glass ones. */
export function Illustration({icon}: {icon: Icon}): ReactElement {
  const {Gradient} = useAdapters();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.leftCard]} />
      <View style={[styles.card, styles.rightCard]} />
      <Gradient colors={SKY_COLORS} style={[styles.card, styles.frontCard]}>
        {HALO_DIAMETERS.map(diameter => (
          <View key={diameter} style={[styles.halo, {width: diameter, height: diameter}]} />
        ))}
        <Glyph icon={icon} size={44} color="#FFF1D6" />
        <View style={[styles.hill, styles.farHill]} />
        <View style={[styles.hill, styles.nearHill]} />
      </Gradient>
    </View>
  );
}

export function EmptyState({icon, message, detail, action}: EmptyStateProps): ReactElement {
  return (
    <FadeIn style={styles.container}>
      <Illustration icon={icon} />
      <Text variant="section" centered>
        {message}
      </Text>
      {detail && (
        <Text color={colors.textSupporting} centered>
          {detail}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: {width: 112, height: 168, marginBottom: spacing.lg},
  card: {...StyleSheet.absoluteFill, borderRadius: radii.lg},
  leftCard: {
    ...glassSurface,
    transform: [{translateX: -54}, {translateY: 8}, {rotate: '-13deg'}, {scale: 0.84}],
  },
  rightCard: {
    ...glassSurface,
    transform: [{translateX: 54}, {translateY: 8}, {rotate: '13deg'}, {scale: 0.84}],
  },
  frontCard: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  halo: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.text, 0.08),
  },
  hill: {position: 'absolute', width: 200, height: 200, borderRadius: radii.pill},
  farHill: {top: 126, left: -8, backgroundColor: '#4A1B5E'},
  nearHill: {top: 138, left: -84, backgroundColor: '#210D3B'},
  action: {marginTop: spacing.md, minWidth: 180},
});
