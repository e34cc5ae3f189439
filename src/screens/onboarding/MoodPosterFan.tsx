import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {MoodPoster} from './MoodPoster';

export function MoodPosterFan({posterWidth}: {posterWidth: number}): ReactElement {
  return (
    <View style={styles.fan}>
      <View style={[styles.back, styles.left]}>
        <MoodPoster mood="adventurous" width={posterWidth} />
      </View>
      <View style={[styles.back, styles.right]}>
        <MoodPoster mood="emotional" width={posterWidth} />
      </View>
      <MoodPoster mood="thrilling" width={posterWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {alignSelf: 'center'},
  back: {position: 'absolute', opacity: 0.8},
  left: {transform: [{translateX: '-58%'}, {translateY: 8}, {rotate: '-13deg'}, {scale: 0.84}]},
  right: {transform: [{translateX: '58%'}, {translateY: 8}, {rotate: '13deg'}, {scale: 0.84}]},
});
