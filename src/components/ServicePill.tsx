import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Service, SERVICE_NAMES} from '../domain/vocabulary';
import {radii, serviceColors} from '../styles/theme';
import {Text} from './Text';

export function ServicePill({service}: {service: Service}): ReactElement {
  return (
    <View style={[styles.pill, {backgroundColor: serviceColors[service]}]}>
      <Text variant="label">{SERVICE_NAMES[service]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {paddingHorizontal: 12, paddingVertical: 6, borderRadius: radii.pill},
});
