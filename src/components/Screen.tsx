import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAdapters} from '../hooks/useAppContext';
import {colors, withOpacity} from '../styles/theme';

interface ScreenProps {
  /** A #RRGGBB colour that fades down from the top. */
  tint: string;
  tintOpacity?: number;
  backgroundColor?: string;
  children: ReactNode;
}

/** The page of every screen. Content starts below the status bar and runs under the home bar. */
export function Screen({
  tint,
  tintOpacity = 1,
  backgroundColor = colors.page,
  children,
}: ScreenProps): ReactElement {
  const {Gradient} = useAdapters();
  const insets = useSafeAreaInsets();
  const tintColors = [tintOpacity, tintOpacity * 0.35, 0].map(opacity =>
    withOpacity(tint, opacity),
  );
  return (
    <View style={[styles.page, {backgroundColor, paddingTop: insets.top}]}>
      <Gradient colors={tintColors} style={styles.tint} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, overflow: 'hidden'},
  tint: {position: 'absolute', top: 0, left: 0, right: 0, height: 480},
});
