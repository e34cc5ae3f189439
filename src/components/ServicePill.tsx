import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Service, SERVICE_NAMES} from '../domain/vocabulary';
import {radii, serviceColors, spacing} from '../styles/theme';
import {Glyph} from './Glyph';
import {Text} from './Text';

interface ServicePillProps {
  service: Service;
  trailingIcon?: Icon;
}

export function ServicePill({service, trailingIcon}: ServicePillProps): ReactElement {
  return (
    <View style={[styles.pill, {backgroundColor: serviceColors[service]}]}>
      <Text variant="label">{SERVICE_NAMES[service]}</Text>
      {trailingIcon && <Glyph icon={trailingIcon} size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
});
