import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatLength, joinFacts} from '../domain/format';
import type {Title} from '../domain/title';
import {useIsLayoutNarrow} from '../hooks/useIsLayoutNarrow';
import {colors, sizes, spacing} from '../styles/theme';
import {Poster} from './Poster';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TitleTileProps {
  title: Title;
  width: number;
  hasCaption?: boolean;
  onPress: (title: Title) => void;
}

/** The caption of a tile that is too narrow for the length. */
function formatYear({year, kind}: Title): string {
  return joinFacts(year, kind === 'series' ? 'Series' : null);
}

export const TitleTile = memo(function TitleTile({
  title,
  width,
  hasCaption = false,
  onPress,
}: TitleTileProps): ReactElement {
  const isNarrow = useIsLayoutNarrow() || width < sizes.railPoster;
  return (
    <Touchable
      aria-label={`${title.name}, ${title.year}`}
      onPress={() => onPress(title)}
      style={{width}}>
      <Poster title={title} width={width} showsName={!hasCaption} />
      {hasCaption && (
        <>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {title.name}
          </Text>
          <Text variant="caption" color={colors.textSupporting}>
            {isNarrow ? formatYear(title) : joinFacts(title.year, formatLength(title))}
          </Text>
        </>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({name: {marginTop: spacing.sm}});
