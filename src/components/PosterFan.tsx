import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Title} from '../domain/title';
import type {Mood} from '../domain/vocabulary';
import {colors, radii, sizes, withOpacity} from '../styles/theme';
import {MoodPoster} from './MoodPoster';
import {Poster} from './Poster';

const FALLBACK_MOODS: Mood[] = ['thrilling', 'adventurous', 'emotional'];

interface PosterFanProps {
  /** The first is in front; up to two more fan out behind it. */
  titles: Title[];
  posterWidth: number;
  /** The offset of each back poster, as a share of `posterWidth`. */
  spread?: number;
  /** Draws three landscapes while `titles` is empty. */
  hasFallback?: boolean;
  onPosterLoadEnd?: (titleId: string) => void;
}

export function PosterFan({
  titles,
  posterWidth,
  spread = 0.58,
  hasFallback = false,
  onPosterLoadEnd,
}: PosterFanProps): ReactElement {
  const renderPoster = (title: Title): ReactElement => (
    <Poster
      key={title.id}
      title={title}
      width={posterWidth}
      onLoadEnd={onPosterLoadEnd && (() => onPosterLoadEnd(title.id))}
    />
  );
  const [front, ...back] =
    hasFallback && titles.length === 0
      ? FALLBACK_MOODS.map(mood => <MoodPoster key={mood} mood={mood} width={posterWidth} />)
      : titles.slice(0, 3).map(renderPoster);
  return (
    <View style={[styles.fan, {width: posterWidth, height: posterWidth / sizes.posterAspectRatio}]}>
      {back.map((poster, index) => {
        const side = index === 0 ? -1 : 1;
        const transform = [
          {translateX: side * spread * posterWidth},
          {translateY: posterWidth * 0.05},
          {rotate: `${side * 13}deg`},
          {scale: 0.84},
        ];
        return (
          <View key={poster.key} style={[styles.back, {transform}]}>
            {poster}
            <View style={styles.shade} />
          </View>
        );
      })}
      {front && <View style={styles.front}>{front}</View>}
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
