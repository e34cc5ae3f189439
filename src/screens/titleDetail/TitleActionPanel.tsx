import {CheckCircleIcon as CheckBoldIcon} from '@solar-icons/react-native/bold/check-circle';
import {CheckCircleIcon} from '@solar-icons/react-native/linear/check-circle';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AddToTonightButton} from '../../components/AddToTonightButton';
import {Button} from '../../components/Button';
import {StarRating} from '../../components/StarRating';
import {Text} from '../../components/Text';
import type {Swipe} from '../../domain/records';
import type {Title} from '../../domain/title';
import {colors, spacing} from '../../styles/theme';
import {useTitleActions} from '../../hooks/useTitleActions';

interface TitleActionPanelProps {
  title: Title;
  source: Swipe['source'];
}

export function TitleActionPanel({title, source}: TitleActionPanelProps): ReactElement {
  const {isQueued, isWatched, stars, toggleQueued, toggleWatched, setRating} = useTitleActions(
    title,
    source,
  );
  return (
    <View style={styles.panel}>
      <View style={styles.buttons}>
        <AddToTonightButton isQueued={isQueued} onPress={toggleQueued} style={styles.queueButton} />
        <Button
          label="Watched"
          accessibilityLabel={isWatched ? 'Watched. Mark as not watched' : undefined}
          icon={isWatched ? CheckBoldIcon : CheckCircleIcon}
          variant={isWatched ? 'selected' : 'glass'}
          onPress={toggleWatched}
          style={styles.watchedButton}
        />
      </View>
      <View style={styles.rating}>
        <Text variant="caption" color={colors.textSupporting}>
          {stars > 0 ? 'Your rating' : 'Seen it? Rate it'}
        </Text>
        <StarRating stars={stars} onRate={setRating} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  queueButton: {flexGrow: 100, minWidth: 184, paddingHorizontal: 12},
  watchedButton: {flexGrow: 1, paddingHorizontal: spacing.md},
  // The margin aligns the last star, which is centred in its touch target, with the gutter.
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
  },
});
