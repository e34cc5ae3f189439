import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import type {Title} from '../domain/title';
import {colors, radii, sizes, spacing} from '../styles/theme';
import {RankNumeral} from './RankNumeral';
import {Skeleton} from './Skeleton';
import {TitleTile} from './TitleTile';

const SKELETON_INDEXES = [0, 1, 2, 3];

interface RailProps {
  label: string;
  titles: Title[];
  isLoading?: boolean;
  hasCaptions?: boolean;
  /** Draws each title's rank behind its poster. */
  isNumbered?: boolean;
  onPressTitle: (title: Title) => void;
}

/** A horizontal, virtualized row of posters that runs to the screen's edges. */
export function Rail({
  label,
  titles,
  isLoading = false,
  hasCaptions,
  isNumbered = false,
  onPressTitle,
}: RailProps): ReactElement {
  if (isLoading) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Loading ${label}`}
        style={[styles.content, styles.skeletons]}>
        {SKELETON_INDEXES.map(index => (
          <View key={index} style={styles.item}>
            {isNumbered && <RankNumeral rank={index + 1} />}
            <View style={styles.skeleton}>
              <Skeleton
                width={sizes.railPoster}
                height={sizes.railPoster / sizes.posterAspectRatio}
              />
            </View>
          </View>
        ))}
      </View>
    );
  }
  return (
    <FlatList
      role="group"
      aria-label={label}
      horizontal
      data={titles}
      keyExtractor={title => title.id}
      renderItem={({item, index}) => (
        <View style={styles.item}>
          {isNumbered && <RankNumeral rank={index + 1} />}
          <TitleTile
            title={item}
            width={sizes.railPoster}
            hasCaption={hasCaptions}
            onPress={onPressTitle}
          />
        </View>
      )}
      initialNumToRender={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.md},
  item: {flexDirection: 'row'},
  // Opaque, so that it covers the numeral as a poster does.
  skeleton: {borderRadius: radii.md, backgroundColor: colors.page},
  skeletons: {flexDirection: 'row', overflow: 'hidden'},
});
