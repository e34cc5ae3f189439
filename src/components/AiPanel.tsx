import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useAdapters} from '../hooks/useAppContext';
import {glassSurface, gradients, radii} from '../styles/theme';

interface AiPanelProps {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The plum surface of an area where the app writes for the viewer. */
export function AiPanel({children, style}: AiPanelProps): ReactElement {
  const {Gradient} = useAdapters();
  return (
    <View style={[styles.panel, style]}>
      <Gradient colors={gradients.aiPanel} direction="diagonal" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {...glassSurface, borderRadius: radii.xl, overflow: 'hidden'},
});
