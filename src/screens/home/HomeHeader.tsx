import {useNavigation} from '@react-navigation/native';
import {SettingsIcon} from '@solar-icons/react-native/linear/settings';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {InlineMessage} from '../../components/InlineMessage';
import {CACHED_LIST_MESSAGE} from '../../components/ListNote';
import {TabHeader} from '../../components/TabHeader';
import {formatGreeting} from '../../domain/greeting';
import type {Title} from '../../domain/title';
import {spacing} from '../../styles/theme';
import {FollowUpCard} from './FollowUpCard';
import {MoodRows} from './MoodRows';
import {VibeHero} from './VibeHero';

interface HomeHeaderProps {
  now: Date;
  heroTitles: Title[];
  hasOfflineNote: boolean;
}

/** Everything above the rails. */
export function HomeHeader({now, heroTitles, hasOfflineNote}: HomeHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <TabHeader
        overline={formatGreeting(now)}
        title="What’s the mood?"
        action={
          <IconButton
            icon={SettingsIcon}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <View style={styles.blocks}>
        {hasOfflineNote && (
          <InlineMessage tone="info" message={CACHED_LIST_MESSAGE} style={styles.note} />
        )}
        <FollowUpCard now={now} />
        <VibeHero titles={heroTitles} />
        <MoodRows />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  blocks: {gap: 12, marginBottom: spacing.sm},
  note: {marginHorizontal: spacing.md},
});
