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
import {useIsLayoutNarrow} from '../hooks/useIsLayoutNarrow';
import {radii, sizes, spacing} from '../styles/theme';
import {type Paging, PagingFooter} from './PagingFooter';
import {Skeleton} from './Skeleton';
import {TitleTile} from './TitleTile';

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

function useGridLayout(): {columnCount: number; tileWidth: number} {
  const columnCount = useIsLayoutNarrow() ? 2 : 3;
  const rowWidth = useWindowDimensions().width - 2 * spacing.md;
  return {columnCount, tileWidth: (rowWidth - (columnCount - 1) * spacing.sm) / columnCount};
}

function GridSkeleton({label}: {label: string}): ReactElement {
  const {columnCount, tileWidth} = useGridLayout();
  return (
    <View accessible role="progressbar" aria-label={`Loading ${label}`}>
      {Array.from({length: SKELETON_ROW_COUNT}, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({length: columnCount}, (_column, columnIndex) => (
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
  const {columnCount, tileWidth} = useGridLayout();
  return (
    <FlatList
      // FlatList throws when `numColumns` changes on a mounted list.
      key={columnCount}
      ref={ref}
      role="group"
      aria-label={label}
      data={list.titles}
      numColumns={columnCount}
      keyExtractor={title => title.id}
      renderItem={({item}) => (
        <TitleTile title={item} width={tileWidth} hasCaption onPress={onPressTitle} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={list.isLoading ? <GridSkeleton label={label} /> : fallback}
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
