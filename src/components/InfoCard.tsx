import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../styles/theme';
import {Card} from './Card';
import {Glyph} from './Glyph';
import {Text} from './Text';

interface InfoCardProps {
  icon: Icon;
  title: string;
  text: string;
  children?: ReactNode;
}

export function InfoCard({icon, title, text, children}: InfoCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <Glyph icon={icon} />
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color={colors.textSupporting}>{text}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1},
});
