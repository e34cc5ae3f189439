import {ArrowRightUpIcon} from '@solar-icons/react-native/linear/arrow-right-up';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ServicePill} from '../../components/ServicePill';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {isOnServices} from '../../domain/exclusions';
import type {Title} from '../../domain/title';
import {SERVICE_NAMES} from '../../domain/vocabulary';
import {useSettings} from '../../hooks/useUserData';
import {colors, sizes, spacing} from '../../styles/theme';
import {useOpenUrl} from '../../hooks/useOpenUrl';

/** The title's services, the viewer's own first. A service with a watch link opens it. */
export function WatchOptions({title}: {title: Title}): ReactElement {
  const viewerServices = useSettings().services;
  const openUrl = useOpenUrl();
  const services = new Set([
    ...title.services.filter(service => viewerServices.includes(service)),
    ...title.services,
  ]);

  return (
    <View style={styles.row}>
      {[...services].map(service => {
        const link = title.watchLinks.find(candidate => candidate.service === service);
        return link ? (
          <Touchable
            key={service}
            role="link"
            aria-label={`Watch on ${SERVICE_NAMES[service]}`}
            onPress={() => openUrl(link.url)}
            style={styles.target}>
            <ServicePill service={service} trailingIcon={ArrowRightUpIcon} />
          </Touchable>
        ) : (
          <View key={service} style={styles.target}>
            <ServicePill service={service} />
          </View>
        );
      })}
      {services.size === 0 && (
        <Text variant="caption" color={colors.textSupporting}>
          Not streaming right now
        </Text>
      )}
      {services.size > 0 && !isOnServices(title, viewerServices) && (
        <Text variant="caption" color={colors.warning}>
          Not on your services
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
  },
  target: {minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs},
});
