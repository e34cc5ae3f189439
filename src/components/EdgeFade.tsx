import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useAdapters} from '../hooks/useAppContext';
import {colors, withOpacity} from '../styles/theme';

interface EdgeFadeProps {
  height: number;
  /** The #RRGGBB colour of the page. */
  color?: string;
}

/** Fades the bottom of its parent into the page. */
export function EdgeFade({height, color = colors.page}: EdgeFadeProps): ReactElement {
  const {Gradient} = useAdapters();
  const fadeColors = [0, 0.75, 1].map(opacity => withOpacity(color, opacity));
  return <Gradient colors={fadeColors} style={[styles.fade, {height}]} />;
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none'},
});
