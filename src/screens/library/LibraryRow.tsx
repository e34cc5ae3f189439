import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {TITLE_ROW_POSTER_WIDTH, TitleRow} from '../../components/TitleRow';
import {Touchable} from '../../components/Touchable';
import {useCachedTitles} from '../../hooks/useCachedTitles';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {colors, sizes, spacing} from '../../styles/theme';

interface LibraryRowProps {
  titleId: string;
  stars?: number;
  onRestore: (name: string) => void;
}

/** Reads its own title, so that a history of thousands loads only the visible rows. */
export function LibraryRow({titleId, stars, onRestore}: LibraryRowProps): ReactElement {
  const openTitle = useOpenTitle();
  const {titles, isLoading} = useCachedTitles([titleId]);
  const title = titles.at(0);
  const name = title?.name ?? 'Title unavailable';

  if (isLoading) {
    return (
      <View style={styles.skeleton}>
        <Skeleton width="100%" height={TITLE_ROW_POSTER_WIDTH / sizes.posterAspectRatio} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {title ? (
        <Touchable onPress={() => openTitle(title)} style={styles.title}>
          <TitleRow title={title} stars={stars} />
        </Touchable>
      ) : (
        <Text color={colors.textSupporting} style={styles.title}>
          {name}
        </Text>
      )}
      <Button
        compact
        variant="glass"
        label="Restore"
        accessibilityLabel={`Restore ${name}`}
        onPress={() => onRestore(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {paddingVertical: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
