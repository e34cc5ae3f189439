import {type ReactElement, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

import {EdgeFade} from '../../components/EdgeFade';
import {MoodPoster} from '../../components/MoodPoster';
import {Poster} from '../../components/Poster';
import type {Title} from '../../domain/title';
import {type Mood, MOODS} from '../../domain/vocabulary';
import {useAdapters} from '../../hooks/useAppContext';
import {useTitleList} from '../../hooks/useTitleList';
import {colors, spacing, withOpacity} from '../../styles/theme';

const COLUMN_INDEXES = [0, 1, 2, 3];
const ROW_INDEXES = [0, 1, 2, 3];
/** Each poster's width as a share of the window's, so that the tilted wall covers its corners. */
const POSTER_WIDTH_RATIO = 0.31;
const SHADE_COLORS = [0.85, 0].map(opacity => withOpacity(colors.page, opacity));

interface WallTileProps {
  title: Title | undefined;
  mood: Mood;
  width: number;
}

/** A drawn poster, which the title's own replaces once it has loaded. */
function WallTile({title, mood, width}: WallTileProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View>
      <MoodPoster mood={mood} width={width} />
      {title && (
        <Animated.View style={[animations.poster, isLoaded && animations.loadedPoster]}>
          <Poster title={title} width={width} onLoadEnd={() => setIsLoaded(true)} />
        </Animated.View>
      )}
    </View>
  );
}

/** Fills the space above the welcome text, and runs up to the top of the screen. */
export function PosterWall(): ReactElement {
  const {Gradient} = useAdapters();
  const {titles} = useTitleList({type: 'trending'});
  const width = Math.round(useWindowDimensions().width * POSTER_WIDTH_RATIO);
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.wall}>
        {COLUMN_INDEXES.map(columnIndex => (
          <Animated.View
            key={columnIndex}
            style={[
              styles.column,
              columnIndex % 2 === 1 && styles.offsetColumn,
              !isMotionReduced && (columnIndex % 2 === 0 ? animations.rise : animations.sink),
            ]}>
            {ROW_INDEXES.map(rowIndex => {
              const index = rowIndex * COLUMN_INDEXES.length + columnIndex;
              return (
                <WallTile
                  key={rowIndex}
                  title={titles[index]}
                  mood={MOODS[index % MOODS.length]}
                  width={width}
                />
              );
            })}
          </Animated.View>
        ))}
      </View>
      <Gradient colors={SHADE_COLORS} style={styles.topShade} />
      <EdgeFade height={180} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 220,
    marginBottom: -spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  wall: {position: 'absolute', flexDirection: 'row', gap: 10, transform: [{rotate: '-11deg'}]},
  column: {gap: 10},
  offsetColumn: {top: -64},
  topShade: {position: 'absolute', top: 0, left: 0, right: 0, height: 170},
});

const drift = {animationDuration: 5000, animationTimingFunction: 'ease-out'} as const;

const animations = css.create({
  poster: {
    position: 'absolute',
    opacity: 0,
    transitionProperty: 'opacity',
    transitionDuration: 300,
  },
  loadedPoster: {opacity: 1},
  rise: {...drift, animationName: {from: {transform: [{translateY: 40}]}}},
  sink: {...drift, animationName: {from: {transform: [{translateY: -40}]}}},
});
