import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import {TvIcon} from '@solar-icons/react-native/linear/tv';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Glyph} from '../../components/Glyph';
import {ServicePill} from '../../components/ServicePill';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDate} from '../../domain/format';
import {useServices} from '../../hooks/useAppContext';
import {useSettings} from '../../hooks/useUserData';
import {colors, spacing} from '../../styles/theme';

function useAvailabilityNote(): string {
  const {api} = useServices();
  const {data, isPending} = useQuery({
    queryKey: ['catalogInfo'],
    queryFn: () => api.getCatalogInfo(),
  });
  if (data?.importedAt) {
    return `Availability as of ${formatDate(new Date(data.importedAt))}`;
  }
  return isPending ? 'Checking availability…' : 'Availability date unknown right now';
}

export function ServicesCard({onPress}: {onPress: () => void}): ReactElement {
  const {services} = useSettings();
  const availabilityNote = useAvailabilityNote();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Glyph icon={TvIcon} />
          <Text variant="section" style={styles.title}>
            Your services
          </Text>
          <Glyph icon={AltArrowRightIcon} size={18} color={colors.textSupporting} />
        </View>
        <View style={styles.pills}>
          {services.map(service => (
            <ServicePill key={service} service={service} />
          ))}
          {services.length === 0 && <Text>None chosen, so you see everything.</Text>}
        </View>
        <Text variant="caption" color={colors.textSupporting}>
          {availabilityNote}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
