import type {ReactElement, Ref} from 'react';
import {
  FlatList,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import type {Title} from '../domain/title';
import {radii, sizes, spacing} from '../styles/theme';
import {type Paging, PagingFooter} from './PagingFooter';
import {Skeleton} from './Skeleton';
import {TitleTile} from './TitleTile';

const COLUMN_COUNT = 3;
const SKELETON_ROW_COUNT = 4;

interface TitleGridProps {
  ref?: Ref<FlatList<Title>>;
  label: string;
  list: Paging & {titles: Title[]; isLoading: boolean};
  header?: ReactElement | null;
  /** Shown in place of the titles when there are none and none are loading. */
  fallback: ReactElement | null;
  onPressTitle: (title: Title) => void;
  contentStyle: StyleProp<ViewStyle>;
}

function GridSkeleton({label, tileWidth}: {label: string; tileWidth: number}): ReactElement {
  return (
    <View role="progressbar" aria-label={`Loading ${label}`}>
      {Array.from({length: SKELETON_ROW_COUNT}, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({length: COLUMN_COUNT}, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.skeletonTile}>
              <Skeleton width={tileWidth} height={tileWidth / sizes.posterAspectRatio} />
              <Skeleton width="80%" height={12} radius={radii.sm} />
              <Skeleton width="40%" height={12} radius={radii.sm} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** A virtualized, paged grid of posters with their names and years. */
export function TitleGrid({
  ref,
  label,
  list,
  header,
  fallback,
  onPressTitle,
  contentStyle,
}: TitleGridProps): ReactElement {
  const rowWidth = useWindowDimensions().width - 2 * spacing.md;
  const tileWidth = (rowWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT;
  return (
    <FlatList
      ref={ref}
      role="group"
      aria-label={label}
      data={list.titles}
      numColumns={COLUMN_COUNT}
      keyExtractor={title => title.id}
      renderItem={({item}) => (
        <TitleTile title={item} width={tileWidth} hasCaption onPress={onPressTitle} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        list.isLoading ? <GridSkeleton label={label} tileWidth={tileWidth} /> : fallback
      }
      ListFooterComponent={<PagingFooter paging={list} />}
      onEndReached={list.loadMore}
      initialNumToRender={SKELETON_ROW_COUNT}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  skeletonTile: {gap: 10},
});
