import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Title} from '../domain/title';
import {colors, radii, sizes, withOpacity} from '../styles/theme';
import {Poster} from './Poster';

interface PosterFanProps {
  /** The first is in front; up to two more fan out behind it. */
  titles: Title[];
  posterWidth: number;
  /** The offset of each back poster, as a share of `posterWidth`. */
  spread?: number;
  onPosterLoadEnd?: (titleId: string) => void;
}

export function PosterFan({
  titles,
  posterWidth,
  spread = 0.58,
  onPosterLoadEnd,
}: PosterFanProps): ReactElement {
  const [front, ...back] = titles.slice(0, 3);
  const renderPoster = (title: Title): ReactElement => (
    <Poster
      title={title}
      width={posterWidth}
      onLoadEnd={onPosterLoadEnd && (() => onPosterLoadEnd(title.id))}
    />
  );
  return (
    <View style={[styles.fan, {width: posterWidth, height: posterWidth / sizes.posterAspectRatio}]}>
      {back.map((title, index) => {
        const side = index === 0 ? -1 : 1;
        const transform = [
          {translateX: side * spread * posterWidth},
          {translateY: posterWidth * 0.05},
          {rotate: `${side * 13}deg`},
          {scale: 0.84},
        ];
        return (
          <View key={title.id} style={[styles.back, {transform}]}>
            {renderPoster(title)}
            <View style={styles.shade} />
          </View>
        );
      })}
      {front && <View style={styles.front}>{renderPoster(front)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {alignSelf: 'center'},
  back: {position: 'absolute'},
  shade: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.md,
    backgroundColor: withOpacity(colors.page, 0.3),
  },
  front: {borderRadius: radii.md, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)'},
});
