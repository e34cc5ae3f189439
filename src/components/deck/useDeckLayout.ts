import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {clamp} from '../../domain/clamp';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {sizes} from '../../styles/theme';

export const CONTROL_SIZE = 64;

const CONTROLS_HEIGHT = CONTROL_SIZE + 8;
/** A long name of two lines, a line of facts and a reason of three lines. */
const DETAILS_HEIGHT = 158;
/** The share of the card's height by which the watermark shows above it. */
const WATERMARK_SHARE = 0.155;
const MIN_CARD_WIDTH = 150;
const MAX_CARD_WIDTH_SHARE = 0.72;

interface DeckLayout {
  cardWidth: number;
  cardHeight: number;
  watermarkHeight: number;
  detailsHeight: number;
}

/** Sizes the card from the screen alone, so that it keeps its size from one title to the next. */
export function useDeckLayout(noteHeight = 0): DeckLayout {
  const frame = useSafeAreaFrame();
  const detailsHeight = DETAILS_HEIGHT * useWindowDimensions().fontScale;
  const chromeHeight =
    useSafeAreaInsets().top + sizes.header + CONTROLS_HEIGHT + useBottomClearance();
  const availableHeight =
    (frame.height - chromeHeight - noteHeight - detailsHeight) / (1 + WATERMARK_SHARE);
  const cardWidth = Math.floor(
    clamp(
      availableHeight * sizes.posterAspectRatio,
      MIN_CARD_WIDTH,
      frame.width * MAX_CARD_WIDTH_SHARE,
    ),
  );
  const cardHeight = cardWidth / sizes.posterAspectRatio;
  return {cardWidth, cardHeight, watermarkHeight: cardHeight * WATERMARK_SHARE, detailsHeight};
}
