import {MoonStarsIcon} from '@solar-icons/react-native/bold/moon-stars';
import type {ReactElement, RefObject} from 'react';
import {StyleSheet, View} from 'react-native';

import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import type {Title} from '../../domain/title';
import {useAdapters} from '../../hooks/useAppContext';
import {colors, spacing, tints} from '../../styles/theme';
import {Persona} from './Persona';
import {RingRow} from './RingRow';
import {TasteArtwork} from './TasteArtwork';
import type {RingValues} from './tasteRings';

/** In points: one third of the exported image. */
export const CARD_SIZE = {width: 360, height: 640};
const BACKGROUND_COLORS = [tints.plum, '#190533', colors.page];

export interface ShareCardContent {
  archetype: string;
  persona: string;
  likedTitles: Title[];
  ringValues: RingValues;
}

interface ShareCardProps {
  ref: RefObject<View | null>;
  content: ShareCardContent;
  onPosterLoadEnd: (titleId: string) => void;
}

export function ShareCard({
  ref,
  content: {archetype, persona, likedTitles, ringValues},
  onPosterLoadEnd,
}: ShareCardProps): ReactElement {
  const {Gradient} = useAdapters();
  return (
    // Android removes a collapsable view from the native tree, where it cannot be captured.
    <View ref={ref} collapsable={false} testID="share-card" style={styles.card}>
      <Gradient colors={BACKGROUND_COLORS} style={StyleSheet.absoluteFill} />
      <TasteArtwork
        archetype={archetype}
        likedTitles={likedTitles}
        width={CARD_SIZE.width}
        onPosterLoadEnd={onPosterLoadEnd}
      />
      <Persona archetype={archetype} persona={persona} isStatic />
      <RingRow values={ringValues} isStatic />
      <View style={styles.wordmark}>
        <Glyph icon={MoonStarsIcon} size={20} color={colors.pink} />
        <Text variant="cardTitle" allowFontScaling={false}>
          Duskreel
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_SIZE,
    justifyContent: 'space-evenly',
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  wordmark: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
});
