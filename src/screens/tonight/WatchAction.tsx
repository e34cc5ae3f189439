import {PlayIcon} from '@solar-icons/react-native/bold/play';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ServicePill} from '../../components/ServicePill';
import {Text} from '../../components/Text';
import {findWatchService} from '../../domain/format';
import type {Title} from '../../domain/title';
import {SERVICE_NAMES} from '../../domain/vocabulary';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useSettings} from '../../hooks/useUserData';
import {colors, spacing} from '../../styles/theme';

/** Names the service to watch `title` on, as a button where the catalog has a link to it. */
export function WatchAction({title}: {title: Title}): ReactElement {
  const openUrl = useOpenUrl();
  const service = findWatchService(title, useSettings().services);
  if (!service) {
    return (
      <Text color={colors.textSupporting} centered>
        We don’t know where this one streams.
      </Text>
    );
  }

  const link = title.watchLinks.find(candidate => candidate.service === service);
  if (!link) {
    return (
      <View accessible style={styles.service}>
        <Text variant="bodyStrong">Watch it on</Text>
        <ServicePill service={service} />
      </View>
    );
  }

  return (
    <Button
      label={`Watch on ${SERVICE_NAMES[service]}`}
      icon={PlayIcon}
      onPress={() => openUrl(link.url)}
    />
  );
}

const styles = StyleSheet.create({
  service: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
