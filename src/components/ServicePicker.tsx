import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {toggleItem} from '../domain/toggleItem';
import {type Service, SERVICE_NAMES, SERVICES} from '../domain/vocabulary';
import {glassSurface, radii, serviceColors, spacing} from '../styles/theme';
import {Glyph} from './Glyph';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Gives two equal columns on every phone, and one with large text. */
const MIN_PILL_WIDTH = 134;

interface ServicePickerProps {
  services: Service[];
  onChange: (services: Service[]) => void;
}

export function ServicePicker({services, onChange}: ServicePickerProps): ReactElement {
  const flexBasis = MIN_PILL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="group" aria-label="Streaming services" style={styles.grid}>
      {SERVICES.map(service => {
        const isSelected = services.includes(service);
        const brandColor = {backgroundColor: serviceColors[service]};
        return (
          <Touchable
            key={service}
            role="checkbox"
            aria-label={SERVICE_NAMES[service]}
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(services, service))}
            style={[styles.pill, {flexBasis}, isSelected && brandColor]}>
            {isSelected ? (
              <Glyph icon={CheckCircleIcon} size={20} />
            ) : (
              <View style={[styles.swatch, brandColor]} />
            )}
            <Text variant="bodyStrong" style={styles.name}>
              {SERVICE_NAMES[service]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  pill: {
    ...glassSurface,
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
  swatch: {width: 16, height: 16, margin: 2, borderRadius: radii.pill},
  name: {flexShrink: 1},
});
