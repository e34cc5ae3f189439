import {CheckCircleIcon as CheckBoldIcon} from '@solar-icons/react-native/bold/check-circle';
import {ForbiddenCircleIcon as ForbiddenBoldIcon} from '@solar-icons/react-native/bold/forbidden-circle';
import {MoonStarsIcon} from '@solar-icons/react-native/bold/moon-stars';
import {CheckCircleIcon} from '@solar-icons/react-native/linear/check-circle';
import {ForbiddenCircleIcon} from '@solar-icons/react-native/linear/forbidden-circle';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {StarRating} from '../../components/StarRating';
import type {Swipe} from '../../domain/records';
import type {Title} from '../../domain/title';
import {spacing} from '../../styles/theme';
import {useTitleActions} from './useTitleActions';

interface TitleActionPanelProps {
  title: Title;
  source: Swipe['source'];
}

export function TitleActionPanel({title, source}: TitleActionPanelProps): ReactElement {
  const {
    isQueued,
    isWatched,
    isHidden,
    stars,
    toggleQueued,
    toggleWatched,
    toggleHidden,
    setRating,
  } = useTitleActions(title, source);
  return (
    <View style={styles.panel}>
      <View style={styles.buttons}>
        <Button
          label={isQueued ? 'Added to tonight' : 'Add to tonight'}
          accessibilityLabel={isQueued ? 'Added to tonight. Remove' : undefined}
          icon={MoonStarsIcon}
          variant={isQueued ? 'selected' : 'main'}
          onPress={toggleQueued}
          style={styles.queueButton}
        />
        <Button
          label="Watched"
          accessibilityLabel={isWatched ? 'Watched. Mark as not watched' : undefined}
          icon={isWatched ? CheckBoldIcon : CheckCircleIcon}
          variant={isWatched ? 'selected' : 'glass'}
          onPress={toggleWatched}
          style={styles.watchedButton}
        />
      </View>
      <View style={styles.opinion}>
        <StarRating stars={stars} onRate={setRating} />
        <Button
          label={isHidden ? 'Hidden' : 'Not for me'}
          accessibilityLabel={isHidden ? 'Hidden. Suggest it again' : undefined}
          icon={isHidden ? ForbiddenBoldIcon : ForbiddenCircleIcon}
          variant={isHidden ? 'danger' : 'plain'}
          compact
          onPress={toggleHidden}
          style={styles.hideButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  queueButton: {flexGrow: 100, minWidth: 184, paddingHorizontal: 12},
  watchedButton: {flexGrow: 1, paddingHorizontal: spacing.md},
  // The margin aligns the first star, which is centred in its touch target, with the gutter.
  opinion: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginLeft: -spacing.sm,
  },
  hideButton: {paddingHorizontal: spacing.sm},
});
