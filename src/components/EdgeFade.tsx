import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useAdapters} from '../hooks/useAppContext';
import {colors, withOpacity} from '../styles/theme';

const FADE_COLORS = [0, 0.75, 1].map(opacity => withOpacity(colors.page, opacity));

interface EdgeFadeProps {
  height: number;
  /** The share of `height`, from the top, at which the page colour mostly covers the content. */
  midpoint?: number;
}

/** Fades the bottom of its parent into the page. */
export function EdgeFade({height, midpoint = 0.5}: EdgeFadeProps): ReactElement {
  const {Gradient} = useAdapters();
  return (
    <Gradient colors={FADE_COLORS} locations={[0, midpoint, 1]} style={[styles.fade, {height}]} />
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none'},
});
