import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Illustration} from '../../components/EmptyState';
import {PosterFan} from '../../components/PosterFan';
import {Watermark} from '../../components/Watermark';
import type {Title} from '../../domain/title';
import {sizes, spacing} from '../../styles/theme';

const POSTER_WIDTH = 112;

interface TasteArtworkProps {
  /** Its last word is the watermark. Empty before the first persona. */
  archetype: string;
  likedTitles: Title[];
  width?: number;
  onPosterLoadEnd?: (titleId: string) => void;
}

export function TasteArtwork({
  archetype,
  likedTitles,
  width,
  onPosterLoadEnd,
}: TasteArtworkProps): ReactElement {
  return (
    <View style={styles.artwork}>
      <Watermark
        text={archetype.split(' ').at(-1) || 'Taste'}
        width={width}
        style={styles.watermark}
      />
      <View style={styles.posters}>
        {likedTitles.length > 0 ? (
          <PosterFan
            titles={likedTitles}
            posterWidth={POSTER_WIDTH}
            onPosterLoadEnd={onPosterLoadEnd}
          />
        ) : (
          <Illustration icon={StarsIcon} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {alignItems: 'center'},
  watermark: {marginBottom: -spacing.md},
  posters: {height: POSTER_WIDTH / sizes.posterAspectRatio},
});
