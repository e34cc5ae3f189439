import {useWindowDimensions} from 'react-native';

/** In points at font scale 1. */
const MIN_REGULAR_WIDTH = 300;

/** True when large text leaves too little width for words in narrow columns. */
export function useIsLayoutNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
